import useValues from '../../hooks/useValues';
import {MUTE_GROUP_COUNT} from '../../utils/channels';
import classNames from '../../utils/classNames';
import {listNumbers} from '../../utils/numbers';
import MuteGroupsButton from './MuteGroupsButton';
import styles from './MuteGroupShortcuts.module.css';
import MuteGroupToggle from './MuteGroupToggle';

const GROUP_NUMBERS = listNumbers(MUTE_GROUP_COUNT);
const SHORTCUT_COUNT = 2;

/** The head of the master strip: the way to all mute groups, and the first two, named ones first. */
export default function MuteGroupShortcuts({className}) {
  const names = useValues(
    GROUP_NUMBERS.map(number => `muteGroups.${number}.name`),
  );
  const numbers = [
    ...GROUP_NUMBERS.filter(number => names[number - 1]),
    ...GROUP_NUMBERS.filter(number => !names[number - 1]),
  ];

  return (
    <div className={classNames(styles.shortcuts, className)}>
      <MuteGroupsButton />
      {numbers.slice(0, SHORTCUT_COUNT).map(number => (
        <MuteGroupToggle key={number} number={number} />
      ))}
    </div>
  );
}
