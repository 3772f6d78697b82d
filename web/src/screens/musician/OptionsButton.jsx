import copyIcon from '@material-design-icons/svg/filled/content_copy.svg?raw';
import editIcon from '@material-design-icons/svg/filled/edit.svg?raw';
import leaveIcon from '@material-design-icons/svg/filled/logout.svg?raw';
import moreIcon from '@material-design-icons/svg/filled/more_vert.svg?raw';
import screenIcon from '@material-design-icons/svg/filled/smartphone.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocation} from 'wouter';
import IconButton from '../../components/IconButton';
import MenuSheet from '../../modals/MenuSheet';
import {askConfirmation} from '../../store/useNoticeStore';
import {copyMainMix, formatBuses, requestMonitor} from '../../utils/headphones';
import {SELECT_PATH} from './paths';

/** Opens the menu of what a musician rarely needs. */
export default function OptionsButton({bus, canAdjust, screenHint}) {
  const {t} = useTranslation('musician');
  const [, navigate] = useLocation();
  const [isOpen, setIsOpen] = useState(false);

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
    <>
      <IconButton
        variant="plain"
        icon={moreIcon}
        label={t('monitor.options')}
        onClick={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t('monitor.options')}
          items={items.filter(Boolean)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
