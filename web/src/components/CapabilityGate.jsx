import blockIcon from '@material-design-icons/svg/filled/block.svg?raw';
import cableIcon from '@material-design-icons/svg/filled/cable.svg?raw';
import {useTranslation} from 'react-i18next';
import useProfile from '../hooks/useProfile';
import EmptyState from './EmptyState';

/**
 * Shows `children` if the console has `capability`. Otherwise it says that no
 * console is known yet, or that this one lacks `feature` (as in "its effects"),
 * above an optional `action`.
 */
export default function CapabilityGate({
  capability,
  feature,
  action,
  children,
}) {
  const {t} = useTranslation();
  const profile = useProfile();

  if (!profile) {
    return (
      <EmptyState
        icon={cableIcon}
        title={t('states.noConsoleTitle')}
        message={t('states.noConsoleMessage')}
      />
    );
  }
  if (!profile.capabilities[capability]) {
    return (
      <EmptyState
        icon={blockIcon}
        title={t('states.unsupportedTitle')}
        message={t('states.unsupportedMessage', {
          model: profile.name,
          feature,
        })}>
        {action}
      </EmptyState>
    );
  }
  return children;
}
