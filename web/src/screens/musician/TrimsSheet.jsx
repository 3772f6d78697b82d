import {useTranslation} from 'react-i18next';
import useValue from '../../hooks/useValue';
import BottomSheet from '../../modals/BottomSheet';
import AbsentChannelRow from './AbsentChannelRow';
import TrimRow from './TrimRow';
import styles from './TrimsSheet.module.css';

function ChannelGroup({title, hint, channelIds, Row, ...rowProps}) {
  return (
    channelIds.length > 0 && (
      <section className={styles.group}>
        <h3 className="caption">{title}</h3>
        {hint && <p className={styles.hint}>{hint}</p>}
        <ul>
          {channelIds.map(channelId => (
            <Row key={channelId} channelId={channelId} {...rowProps} />
          ))}
        </ul>
      </section>
    )
  );
}

/** A trim for each channel of the mix, and the way to add the others. */
export default function TrimsSheet({claim, canAdjust, onClose}) {
  const {t} = useTranslation('musician');
  const activeIds = useValue('monitor.activeChannelIds');
  const isMe = channelId => claim.meChannelIds.includes(channelId);
  const trimProps = {Row: TrimRow, panField: claim.panField, canAdjust};
  const absentProps = {Row: AbsentChannelRow, canAdjust};

  return (
    <BottomSheet title={t('trims.title')} onClose={onClose}>
      <p className={styles.hint}>{t('trims.hint')}</p>
      <ChannelGroup
        title={t('monitor.me')}
        channelIds={activeIds.filter(isMe)}
        {...trimProps}
      />
      <ChannelGroup
        title={t('monitor.band')}
        channelIds={activeIds.filter(channelId => !isMe(channelId))}
        {...trimProps}
      />
      <ChannelGroup
        title={t('trims.unknown')}
        hint={t('trims.unknownHint')}
        channelIds={useValue('monitor.unknownChannelIds')}
        {...absentProps}
      />
      <ChannelGroup
        title={t('trims.silent')}
        channelIds={useValue('monitor.silentChannelIds')}
        {...absentProps}
      />
    </BottomSheet>
  );
}
