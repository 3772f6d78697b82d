import classNames from '../../utils/classNames';
import styles from './DcaMembers.module.css';
import useMemberNames from './useMemberNames';
import {t} from './text';

const MAX_LINE_COUNT = 7;

/** The channels that a DCA moves, by name; on a phone, their count. */
export default function DcaMembers({number, isCompact, className}) {
  const names = useMemberNames('dcaIds', number);

  if (isCompact || names.length === 0) {
    return (
      <p className={classNames(styles.members, className)}>
        {isCompact
          ? t('strip.memberCount', {count: names.length})
          : t('strip.noMembers')}
      </p>
    );
  }
  const hiddenCount = names.length - MAX_LINE_COUNT + 1;
  const lines =
    hiddenCount > 1
      ? [...names.slice(0, MAX_LINE_COUNT - 1), `+${hiddenCount}`]
      : names;
  return (
    <ul className={classNames(styles.members, className)}>
      {lines.map((line, index) => (
        <li key={index} className="truncate">
          {line}
        </li>
      ))}
    </ul>
  );
}
