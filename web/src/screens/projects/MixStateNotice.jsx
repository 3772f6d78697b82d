import projectIcon from '@material-design-icons/svg/filled/folder.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocation} from 'wouter';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import useValue from '../../hooks/useValue';

/** Points to the Projects screen while the open project and the console disagree. */
export default function MixStateNotice({projectName, mixState}) {
  const {t} = useTranslation('projectActivity');
  const [location, navigate] = useLocation();
  const [isDismissed, setIsDismissed] = useState(false);
  const isRecalling = useValue('recall')?.state === 'running';

  if (isDismissed || isRecalling || location.startsWith('/projects')) {
    return null;
  }
  return (
    <Notice
      icon={projectIcon}
      tone="warning"
      actions={
        <Button onClick={() => navigate('/projects')}>{t('review')}</Button>
      }
      onDismiss={() => setIsDismissed(true)}>
      {t(`mixStates.${mixState}`, {name: projectName})}
    </Notice>
  );
}
