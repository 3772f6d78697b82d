import errorIcon from '@material-design-icons/svg/filled/error.svg?raw';
import {useTranslation} from 'react-i18next';
import locale from '../../assets/locales/projectActivity.json';
import Notice from '../../components/Notice';
import useValues from '../../hooks/useValues';
import {registerLocale} from '../../utils/i18n';
import MixStateNotice from './MixStateNotice';
import RecallNotice from './RecallNotice';

registerLocale('projectActivity', locale);

/** What every engineer's screen shows of a recall, and of a project that is not being saved. */
export default function ProjectActivity() {
  const {t} = useTranslation('projectActivity');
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
      {hasSaveFailed && (
        <Notice icon={errorIcon} tone="error">
          {t('saveFailed', {name})}
        </Notice>
      )}
    </>
  );
}
