import headphonesIcon from '@material-design-icons/svg/filled/headphones.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import MenuSheet from '../../modals/MenuSheet';
import {formatBusTitle, formatOutputs} from '../../utils/headphones';
import styles from './BusChoice.module.css';

/** Shows the chosen bus with its output, and offers the others. */
export default function BusChoice({bus, offeredBuses, onChange}) {
  const {t} = useTranslation('musician');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <div role="group" aria-label={t('select.bus')} className={styles.choice}>
      <Icon svg={headphonesIcon} size={24} className={styles.icon} />
      <p className={styles.text}>
        <strong className="truncate">{formatBusTitle(bus.buses)}</strong>
        <span className={styles.output}>{formatOutputs(bus.outputs)}</span>
      </p>
      {offeredBuses.length > 1 && (
        <Button onClick={() => setIsOpen(true)}>{t('select.change')}</Button>
      )}
      {isOpen && (
        <MenuSheet
          title={t('select.bus')}
          items={offeredBuses.map(offered => ({
            label: formatBusTitle(offered.buses),
            detail: formatOutputs(offered.outputs),
            isSelected: offered === bus,
            onClick: () => onChange(offered.id),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </div>
  );
}
