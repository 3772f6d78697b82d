import copyIcon from '@material-design-icons/svg/filled/content_copy.svg?raw';
import editIcon from '@material-design-icons/svg/filled/edit.svg?raw';
import leaveIcon from '@material-design-icons/svg/filled/logout.svg?raw';
import screenIcon from '@material-design-icons/svg/filled/smartphone.svg?raw';
import {useTranslation} from 'react-i18next';
import {useLocation} from 'wouter';
import MenuSheet from '../../modals/MenuSheet';
import {askConfirmation} from '../../store/useNoticeStore';
import {copyMainMix, formatBuses, requestMonitor} from '../../utils/headphones';
import {SELECT_PATH} from './paths';

/** The menu of what a musician rarely needs. */
export default function OptionsSheet({bus, canAdjust, screenHint, onClose}) {
  const {t} = useTranslation('musician');
  const [, navigate] = useLocation();

  async function leaveBus() {
    const isConfirmed = await askConfirmation({
      title: t('monitor.leaveTitle', {bus: formatBuses(bus.buses)}),
      message: t('monitor.leaveMessage'),
      confirmLabel: t('monitor.leaveConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await requestMonitor('leave');
    }
  }

  const items = [
    {
      label: t('monitor.edit'),
      icon: editIcon,
      onClick: () => navigate(SELECT_PATH),
    },
    {
      label: t('headphones:mainMix.action'),
      icon: copyIcon,
      isDisabled: !canAdjust,
      onClick: () => copyMainMix(bus),
    },
    screenHint.isNeeded && {
      label: t('monitor.keepScreenOn'),
      icon: screenIcon,
      onClick: screenHint.show,
    },
    {
      label: t('monitor.leave'),
      icon: leaveIcon,
      isDestructive: true,
      onClick: leaveBus,
    },
  ];

  return (
    <MenuSheet
      title={t('monitor.options')}
      items={items.filter(Boolean)}
      onClose={onClose}
    />
  );
}
