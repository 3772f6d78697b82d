import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import {ChannelChip, ChipGrid} from '../../components/Chip';
import useProfile from '../../hooks/useProfile';
import BottomSheet from '../../modals/BottomSheet';
import request from '../../store/request';
import {CONSOLE_SECTIONS, listChannelIds} from '../../utils/channels';
import shared from './Projects.module.css';
import styles from './SafeChannelsSheet.module.css';

function saveChannelIds(channelIds) {
  request('set', {path: 'safeChannelIds', v: channelIds});
}

/** Picks the channels that no recall changes. */
export default function SafeChannelsSheet({channelIds, onClose}) {
  const {t} = useTranslation('projects');
  const profile = useProfile();
  const groups = CONSOLE_SECTIONS.map(section => ({
    title: t(`sections.${section}`),
    ids: listChannelIds(profile, section),
  }))
    .concat({title: t('channelNames.master'), ids: ['master']})
    .filter(({ids}) => ids.length > 0);

  function renderChannel(channelId) {
    const isSafe = channelIds.includes(channelId);
    const others = channelIds.filter(id => id !== channelId);
    return (
      <ChannelChip
        key={channelId}
        channelId={channelId}
        isPressed={isSafe}
        onClick={() => saveChannelIds(isSafe ? others : [...others, channelId])}
      />
    );
  }

  return (
    <BottomSheet
      isWide
      title={t('safe.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            isPill
            disabled={channelIds.length === 0}
            onClick={() => saveChannelIds([])}>
            {t('safe.clear')}
          </Button>
          <Button isPill variant="primary" onClick={onClose}>
            {t('safe.done')}
          </Button>
        </>
      }>
      <p className={shared.hint}>{t('safe.message')}</p>
      {groups.map(({title, ids}) => (
        <section key={title} aria-label={title} className={styles.group}>
          <h3 className="caption">{title}</h3>
          <ChipGrid>{ids.map(renderChannel)}</ChipGrid>
        </section>
      ))}
    </BottomSheet>
  );
}
