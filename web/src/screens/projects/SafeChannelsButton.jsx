import safeIcon from '@material-design-icons/svg/filled/lock.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import useValue from '../../hooks/useValue';
import SafeChannelsSheet from './SafeChannelsSheet';

/** Counts the safe channels, and opens their picker. */
export default function SafeChannelsButton() {
  const {t} = useTranslation('projects');
  const channelIds = useValue('safeChannelIds') ?? [];
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon={safeIcon} onClick={() => setIsOpen(true)}>
        {t('safe.count', {count: channelIds.length})}
      </Button>
      {isOpen && (
        <SafeChannelsSheet
          channelIds={channelIds}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
