import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import useCanWrite from '../../hooks/useCanWrite';
import {formatBuses} from '../../utils/headphones';
import AssignSheet from './AssignSheet';

/** Opens the sheet that gives a free bus to a musician. */
export default function AssignButton({bus}) {
  const {t} = useTranslation('monitors');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        aria-label={t('bus.assignLabel', {bus: formatBuses(bus.buses)})}
        disabled={!useCanWrite()}
        onClick={() => setIsOpen(true)}>
        {t('bus.assign')}
      </Button>
      {isOpen && <AssignSheet bus={bus} onClose={() => setIsOpen(false)} />}
    </>
  );
}
