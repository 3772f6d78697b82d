import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Tabs from '../../../components/Tabs';
import useProfile from '../../../hooks/useProfile';
import BottomSheet from '../../../modals/BottomSheet';
import {listNumbers} from '../../../utils/numbers';
import LocatorRow from './LocatorRow';
import styles from './sheets.module.css';

const BANK_SIZE = 10;

/** The console's locators. A console with banks numbers them from 00, and the others from 1. */
export default function LocatorsSheet({onClose}) {
  const {t} = useTranslation('daw');
  const {locators: count = 0} = useProfile().counts;
  const [firstNumber, setFirstNumber] = useState(1);
  const hasBanks = count > BANK_SIZE;
  const numbers = listNumbers(count);
  const getLabel = number =>
    hasBanks ? String(number - 1).padStart(2, '0') : String(number);

  return (
    <BottomSheet title={t('locators.title')} onClose={onClose}>
      <div className={styles.stack}>
        {hasBanks && (
          <Tabs
            label={t('locators.banks')}
            tabs={numbers
              .filter(number => number % BANK_SIZE === 1)
              .map(id => ({id, label: getLabel(id)}))}
            selectedId={firstNumber}
            className={styles.banks}
            onSelect={setFirstNumber}
          />
        )}
        <ul>
          {numbers
            .slice(firstNumber - 1, firstNumber - 1 + BANK_SIZE)
            .map(number => (
              <LocatorRow
                key={number}
                number={number}
                label={getLabel(number)}
                onRecalled={onClose}
              />
            ))}
        </ul>
      </div>
    </BottomSheet>
  );
}
