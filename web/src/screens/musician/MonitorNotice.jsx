import mutedIcon from '@material-design-icons/svg/filled/headset_off.svg?raw';
import infoIcon from '@material-design-icons/svg/filled/info.svg?raw';
import lockIcon from '@material-design-icons/svg/filled/lock.svg?raw';
import rampIcon from '@material-design-icons/svg/filled/trending_up.svg?raw';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import useValue from '../../hooks/useValue';
import useSessionStore from '../../store/useSessionStore';
import {requestMonitor} from '../../utils/headphones';

function RestoreNotice({canAdjust}) {
  const {t} = useTranslation('musician');
  return (
    <Notice
      tone="warning"
      actions={
        <Button
          variant="primary"
          disabled={!canAdjust}
          onClick={() => requestMonitor('restore')}>
          {t('notices.restore')}
        </Button>
      }
      onDismiss={() => requestMonitor('dismissRestore')}>
      {t('notices.overwritten')}
    </Notice>
  );
}

/** The one thing that the musician most needs to know now, if any. */
export default function MonitorNotice({
  claim,
  bus,
  canAdjust,
  screenHint,
  onOpenTrims,
}) {
  const {t} = useTranslation('musician');
  const consoleState = useSessionStore(state => state.status.consoleState);
  const canRestore = useValue('monitor.canRestore');
  const isRamping = useValue('monitor.isRamping');
  const hasBand = useValue('monitor.activeChannelIds').some(
    id => !claim.meChannelIds.includes(id),
  );
  const hasUnknownSends = useValue('monitor.unknownChannelIds').length > 0;

  if (consoleState === 'syncing') {
    return <Notice icon={infoIcon}>{t('select.syncing')}</Notice>;
  }
  if (bus.isMuted || bus.isLocked) {
    return (
      <Notice icon={bus.isMuted ? mutedIcon : lockIcon} tone="warning">
        {t(bus.isMuted ? 'notices.muted' : 'notices.locked')}
      </Notice>
    );
  }
  if (canRestore) {
    return <RestoreNotice canAdjust={canAdjust} />;
  }
  if (isRamping) {
    return <Notice icon={rampIcon}>{t('notices.ramping')}</Notice>;
  }
  if (hasUnknownSends && !hasBand) {
    return (
      <Notice actions={<Button onClick={onOpenTrims}>{t('trims.add')}</Button>}>
        {t('notices.unknown')}
      </Notice>
    );
  }
  return (
    screenHint.isShown && (
      <Notice
        actions={
          <Button onClick={screenHint.dismiss}>{t('notices.gotIt')}</Button>
        }>
        {t('notices.screen')}
      </Notice>
    )
  );
}
