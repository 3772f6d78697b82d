import sendsIcon from '@material-design-icons/svg/filled/call_split.svg?raw';
import {useState} from 'react';
import Button from '../../components/Button';
import BusPicker from './BusPicker';
import {t} from './text';

/** The Sends on Fader toggle, which returns to the bus last used, and the bus picker. */
export default function SendsControls({view, isCompact, onSelect}) {
  const {busNumber, busNumbers} = view;
  const [lastBusNumber, setLastBusNumber] = useState(busNumber);
  if (busNumber && busNumber !== lastBusNumber) {
    setLastBusNumber(busNumber);
  }
  const nextBusNumber = busNumbers.includes(lastBusNumber)
    ? lastBusNumber
    : busNumbers[0];

  return (
    <>
      {busNumber && !isCompact && <BusPicker busNumber={busNumber} />}
      <Button
        icon={sendsIcon}
        aria-label={t('sends.toggle')}
        variant={busNumber && 'sends'}
        isPressed={Boolean(busNumber)}
        disabled={!nextBusNumber}
        onClick={() => onSelect(busNumber ? undefined : nextBusNumber)}>
        {!isCompact && t('sends.toggle')}
      </Button>
    </>
  );
}
