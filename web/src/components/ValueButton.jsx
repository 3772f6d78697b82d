import {useMemo, useState} from 'react';
import ValueKeypad from '../modals/ValueKeypad';
import classNames from '../utils/classNames';
import {UNKNOWN_TEXT} from '../utils/format';
import i18next from '../utils/i18n';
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
  const actionText = useMemo(
    () => i18next.t('keypad.typeValue', {label}),
    [label],
  );
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const missingText = control.isUnknown ? UNKNOWN_TEXT : '–';
  const hasValue = control.value !== undefined;
  const valueText = hasValue ? format(control.value) : missingText;

  return (
    <>
      <button
        type="button"
        aria-label={`${actionText} ${valueText}`}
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
