import checkIcon from '@material-design-icons/svg/filled/check.svg?raw';
import Icon from './Icon';
import useChannel from '../hooks/useChannel';
import classNames from '../utils/classNames';
import styles from './Chip.module.css';

/** A toggle with a `title` and a `detail` line, which fills with `colour` while pressed. */
export default function Chip({title, detail, colour, isPressed, ...props}) {
  return (
    <button
      type="button"
      aria-pressed={isPressed}
      className={styles.chip}
      style={{'--chip-colour': colour}}
      {...props}>
      <span className={styles.text}>
        <strong className="truncate">{title}</strong>
        {detail && (
          <span className={classNames(styles.detail, 'truncate')}>
            {detail}
          </span>
        )}
      </span>
      {isPressed && <Icon svg={checkIcon} size={16} />}
    </button>
  );
}

/** A `Chip` with the name and colour of a channel or a DCA. */
export function ChannelChip({channelId, ...props}) {
  const {name, label, colour, isNamed} = useChannel(channelId);
  return (
    <Chip title={name} detail={isNamed && label} colour={colour} {...props} />
  );
}

/** Lays out chips in `columnCount` columns, or in as many as fit. */
export function ChipGrid({columnCount, children}) {
  return (
    <div
      className={styles.grid}
      style={{
        gridTemplateColumns:
          columnCount && `repeat(${columnCount}, minmax(0, 1fr))`,
      }}>
      {children}
    </div>
  );
}
