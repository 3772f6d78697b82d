import expandIcon from '@material-design-icons/svg/filled/expand_more.svg?raw';
import {useState} from 'react';
import Icon from '../../components/Icon';
import classNames from '../../utils/classNames';
import styles from './BusPicker.module.css';
import BusSheet from './BusSheet';
import useBusName from './useBusName';
import {t} from './text';

/** Names the bus of Sends on Fader, and opens the choice of another. */
export default function BusPicker({view, onSelect, className}) {
  const [isOpen, setIsOpen] = useState(false);
  const busName = useBusName(view.busNumber);

  return (
    <>
      <button
        type="button"
        aria-haspopup="dialog"
        aria-label={t('sends.pick', {bus: busName})}
        className={classNames(styles.picker, className)}
        onClick={() => setIsOpen(true)}>
        <span className={styles.name}>{busName}</span>
        <Icon svg={expandIcon} />
      </button>
      {isOpen && (
        <BusSheet
          view={view}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
