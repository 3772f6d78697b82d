import headphonesIcon from '@material-design-icons/svg/filled/headphones.svg?raw';
import mutedIcon from '@material-design-icons/svg/filled/headset_off.svg?raw';
import {useTranslation} from 'react-i18next';
import ShellTile from '../../components/ShellTile';
import useCanWrite from '../../hooks/useCanWrite';
import {useCapability} from '../../hooks/useProfile';
import useValue from '../../hooks/useValue';
import request from '../../store/request';
import {askConfirmation} from '../../store/useNoticeStore';
import './registerShellLocale';

/** Mutes all headphones in one tap. Unmuting asks first, so that a hurried second tap cannot undo it. */
export default function HeadphoneMute() {
  const {t} = useTranslation('monitorsShell');
  const isMuted = Boolean(useValue('monitors.isMuted'));
  const canWrite = useCanWrite();

  async function toggleMute() {
    const question = {
      title: t('mute.unmuteTitle'),
      message: t('mute.unmuteMessage'),
      confirmLabel: t('mute.unmute'),
    };
    if (!isMuted || (await askConfirmation(question))) {
      await request('monitor', {action: 'muteAll', isMuted: !isMuted});
    }
  }

  return (
    useCapability('monitors') && (
      <ShellTile
        icon={isMuted ? mutedIcon : headphonesIcon}
        label={t('mute.label')}
        variant={isMuted ? 'danger' : undefined}
        isPressed={isMuted}
        disabled={!canWrite}
        onClick={toggleMute}>
        {t(isMuted ? 'mute.muted' : 'mute.caption')}
      </ShellTile>
    )
  );
}
