import classNames from '../../../utils/classNames';
import ClipboardButtons from '../ClipboardButtons';
import styles from './Graph.module.css';

/** The surface of a graph, under a row of `actions` and the copy and paste of the channel's `part`. */
export default function GraphCard({
  channelId,
  part,
  actions,
  className,
  children,
}) {
  return (
    <div className={classNames(styles.card, className)}>
      <div className={styles.actions}>
        {actions}
        <span className={styles.spacer} />
        <ClipboardButtons channelId={channelId} part={part} />
      </div>
      {children}
    </div>
  );
}
