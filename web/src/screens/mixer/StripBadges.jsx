import useValues from '../../hooks/useValues';
import classNames from '../../utils/classNames';
import styles from './StripBadges.module.css';
import {t} from './text';

const FIELDS = ['feedsArmedTrack', 'automix', 'consoleGroup', 'muteGroupIds'];

/** What else acts on a channel, or depends on it: the recorder, Automix and groups. */
export default function StripBadges({channelId}) {
  const [
    feedsArmedTrack,
    automix = 'manual',
    consoleGroup = 'off',
    muteGroupIds,
  ] = useValues(FIELDS.map(field => `${channelId}.${field}`));
  const badges = [
    feedsArmedTrack && {name: 'armed'},
    automix !== 'manual' && {name: 'automix', context: automix},
    consoleGroup !== 'off' && {name: 'consoleGroup', group: consoleGroup},
    muteGroupIds?.length > 0 && {
      name: 'muteGroups',
      numbers: muteGroupIds.join(),
    },
  ].filter(Boolean);

  return (
    <div className={styles.badges}>
      {badges.map(({name, ...variables}) => (
        <span
          key={name}
          role="img"
          aria-label={t(`badges.${name}Hint`, variables)}
          title={t(`badges.${name}Hint`, variables)}
          className={classNames(styles.badge, styles[name])}>
          {t(`badges.${name}`, variables)}
        </span>
      ))}
    </div>
  );
}
