import expandIcon from '@material-design-icons/svg/filled/expand_more.svg?raw';
import {useState} from 'react';
import Button from '../../components/Button';
import MenuSheet from '../../modals/MenuSheet';
import classNames from '../../utils/classNames';
import {UNKNOWN_TEXT} from '../../utils/format';
import styles from './ChoiceControl.module.css';

/** An effect parameter with named values, chosen in a sheet. */
export default function ChoiceControl({parameter, control}) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = control.value ?? UNKNOWN_TEXT;

  return (
    <div className={styles.row}>
      <span className={classNames(styles.caption, 'truncate')}>
        {parameter.field}
      </span>
      <Button
        icon={expandIcon}
        aria-label={`${parameter.name}, ${valueText}`}
        aria-haspopup="dialog"
        disabled={control.isDisabled}
        className={styles.value}
        onClick={() => setIsOpen(true)}>
        {valueText}
      </Button>
      {isOpen && (
        <MenuSheet
          title={parameter.name}
          items={parameter.choices.map(choice => ({
            label: choice,
            isSelected: choice === control.value,
            onClick: () => control.set(choice),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </div>
  );
}
