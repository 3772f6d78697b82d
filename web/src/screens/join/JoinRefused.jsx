import errorIcon from '@material-design-icons/svg/filled/error.svg?raw';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ContourBackground from '../../components/ContourBackground';
import EmptyState from '../../components/EmptyState';
import {authenticate} from '../../store/session';
import {describeError} from '../../utils/messages';

/** Says why the bridge refused this browser, and offers another try. */
export default function JoinRefused({failure}) {
  const {t} = useTranslation();
  return (
    <ContourBackground>
      <EmptyState
        icon={errorIcon}
        title={t('states.refusedTitle')}
        message={describeError(failure)}>
        <Button variant="primary" isPill onClick={() => authenticate()}>
          {t('actions.retry')}
        </Button>
      </EmptyState>
    </ContourBackground>
  );
}
