import BottomSheet from '../../modals/BottomSheet';
import {MUTE_GROUP_COUNT} from '../../utils/channels';
import {listNumbers} from '../../utils/numbers';
import MuteGroupRow from './MuteGroupRow';
import styles from './MuteGroupsSheet.module.css';
import {t} from './text';

/** All the mute groups, to switch and rename. */
export default function MuteGroupsSheet({onClose}) {
  return (
    <BottomSheet title={t('muteGroups.title')} isWide onClose={onClose}>
      <ul className={styles.groups}>
        {listNumbers(MUTE_GROUP_COUNT).map(number => (
          <MuteGroupRow key={number} number={number} />
        ))}
      </ul>
      <p className={styles.hint}>{t('muteGroups.hint')}</p>
    </BottomSheet>
  );
}
