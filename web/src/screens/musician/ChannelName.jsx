import styles from './TrimsSheet.module.css';

/** The colour, name and label that begin a row of the Trims sheet. `channel` is from `useChannel`. */
export default function ChannelName({channel}) {
  return (
    <span className={styles.name} style={{borderColor: channel.colour}}>
      <strong className="truncate">{channel.name}</strong>
      <span className={styles.label}>{channel.label}</span>
    </span>
  );
}
