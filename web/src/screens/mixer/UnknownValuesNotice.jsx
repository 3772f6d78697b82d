import helpIcon from '@material-design-icons/svg/filled/help.svg?raw';
import {useState} from 'react';
import Notice from '../../components/Notice';
import useProfile from '../../hooks/useProfile';
import {readStoredItem, writeStoredItem} from '../../utils/storage';
import {t} from './text';

const DISMISSED_KEY = 'unknownValuesDismissed';

/** Explains the question marks of a console that cannot be read, until it is dismissed. */
export default function UnknownValuesNotice() {
  const profile = useProfile();
  const [isDismissed, setIsDismissed] = useState(() =>
    readStoredItem(DISMISSED_KEY),
  );

  function dismissNotice() {
    writeStoredItem(DISMISSED_KEY, 'true');
    setIsDismissed(true);
  }

  if (
    isDismissed ||
    !profile?.capabilities.mixer ||
    profile.capabilities.readBack
  ) {
    return null;
  }
  return (
    <Notice icon={helpIcon} onDismiss={dismissNotice}>
      {t('unknownValues', {model: profile.name})}
    </Notice>
  );
}
