import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import colors from '../assets/constants/colors';
import ErrorNotice from './ErrorNotice';
import PillButton from './PillButton';

/** The loading or failed state of a `useQuery` result; nothing once it has data. */
export default function QueryFallback({query}) {
  const {t} = useTranslation();
  if (query.error) {
    return (
      <>
        <ErrorNotice error={query.error} />
        <PillButton
          label={t('common.retry')}
          variant="secondary"
          onPress={query.reload}
        />
      </>
    );
  }
  if (query.data === undefined) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
      />
    );
  }
  return null;
}
