import errorIcon from '@material-design-icons/svg/filled/error.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import locale from '../../assets/locales/projectActivity.json';
import Notice from '../../components/Notice';
import useValues from '../../hooks/useValues';
import {registerLocale} from '../../utils/i18n';
import MixStateNotice from './MixStateNotice';
import RecallNotice from './RecallNotice';

registerLocale('projectActivity', locale);

function SaveFailedNotice({projectName}) {
  const {t} = useTranslation('projectActivity');
  const [isDismissed, setIsDismissed] = useState(false);
  return (
    !isDismissed && (
      <Notice
        icon={errorIcon}
        tone="error"
        onDismiss={() => setIsDismissed(true)}>
        {t('saveFailed', {name: projectName})}
      </Notice>
    )
  );
}

/** What every engineer's screen shows of a recall, and of a project that is not being saved. */
export default function ProjectActivity() {
  const [id, name, mixState, hasSaveFailed] = useValues([
    'project.id',
    'project.name',
    'project.mixState',
    'project.hasSaveFailed',
  ]);
  return (
    <>
      <RecallNotice />
      {Object.keys(locale.mixStates).includes(mixState) && (
        <MixStateNotice key={id} projectName={name} mixState={mixState} />
      )}
      {hasSaveFailed && <SaveFailedNotice projectName={name} />}
    </>
  );
}
