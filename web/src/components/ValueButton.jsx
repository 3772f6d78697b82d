import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ValueKeypad from '../modals/ValueKeypad';
import classNames from '../utils/classNames';
import {UNKNOWN_TEXT} from '../utils/format';
import Digits from './Digits';
import styles from './ValueButton.module.css';

/** A control's readout, which opens the keypad. `children` replace the formatted value. */
export default function ValueButton({
  label,
  control,
  scale,
  format,
  className,
  children,
}) {
  const {t} = useTranslation();
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const missingText = control.isUnknown ? UNKNOWN_TEXT : '–';
  const hasValue = control.value !== undefined;
  const valueText = hasValue ? format(control.value) : missingText;

  return (
    <>
      <button
        type="button"
        aria-label={t('keypad.typeValue', {label, value: valueText})}
        disabled={control.isDisabled}
        className={classNames(styles.value, className)}
        onClick={() => setIsKeypadOpen(true)}>
        {(hasValue && children) || <Digits>{valueText}</Digits>}
      </button>
      {isKeypadOpen && (
        <ValueKeypad
          title={label}
          valueText={valueText}
          min={scale.min}
          max={scale.max}
          format={format}
          onSubmit={value =>
            control.set(scale.toValue(scale.toPosition(value), true))
          }
          onClose={() => setIsKeypadOpen(false)}
        />
      )}
    </>
  );
}
