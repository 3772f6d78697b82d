import classNames from '../../utils/classNames';
import {UNKNOWN_TEXT} from '../../utils/format';
import styles from './StripButton.module.css';

/** Browsers send no click for a tap made while another finger is down, as on a fader. */
function clickOnSecondaryTouch(event) {
  const {clientX, clientY} = event.changedTouches[0];
  const isInside = event.currentTarget.contains(
    document.elementFromPoint(clientX, clientY),
  );
  if (event.touches.length > 0 && isInside) {
    event.preventDefault();
    event.currentTarget.click();
  }
}

/**
 * A strip's button for the on/off `control`, hidden if the console lacks it.
 * While on, it is filled by `tone`: 'solo', 'mute', 'groupMute' or 'send'.
 */
export default function StripButton({
  label,
  control,
  tone,
  className,
  children,
}) {
  if (control.isAbsent) {
    return null;
  }
  const isOn = Boolean(control.value);
  return (
    <button
      type="button"
      aria-label={label}
      aria-pressed={control.isUnknown ? 'mixed' : isOn}
      disabled={control.isDisabled}
      className={classNames(styles.button, isOn && styles[tone], className)}
      onClick={() => control.set(!isOn)}
      onTouchEnd={clickOnSecondaryTouch}>
      {children}
      {control.isUnknown && ` ${UNKNOWN_TEXT}`}
    </button>
  );
}
