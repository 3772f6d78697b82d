import warningIcon from '@material-design-icons/svg/filled/warning.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {setValues} from '../../store/gesture';
import {askConfirmation} from '../../store/useNoticeStore';
import './registerShellLocale';

/** Warns that solo and mute also reach the headphones, and offers to stop that. `isStanding` words it for when nothing is soloed. */
export default function SoloNotice({isStanding}) {
  const {t} = useTranslation('monitorsShell');
  const [isDismissed, setIsDismissed] = useState(false);

  async function limitSoloToMainMix() {
    const isConfirmed = await askConfirmation({
      title: t('solo.fixTitle'),
      message: t('solo.fixMessage'),
      confirmLabel: t('solo.fixConfirm'),
    });
    if (isConfirmed) {
      setValues({'options.soloMuteType': 'mainMixOnly'});
    }
  }

  if (isDismissed) {
    return null;
  }
  return (
    <Notice
      onDismiss={isStanding ? undefined : () => setIsDismissed(true)}
      icon={warningIcon}
      tone="warning"
      actions={<Button onClick={limitSoloToMainMix}>{t('solo.fix')}</Button>}>
      {t(isStanding ? 'solo.standing' : 'solo.active')}
    </Notice>
  );
}
