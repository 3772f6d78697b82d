import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import useDrag from '../../../hooks/useDrag';
import useValues from '../../../hooks/useValues';
import {clamp} from '../../../utils/numbers';
import {getPlayheadSeconds, locateTo} from '../actions';
import {formatTime, MAX_SECONDS} from '../time';
import styles from './JogWheel.module.css';

const SECONDS_PER_TURN = 8;
const KEY_STEP_SECONDS = 1;
const FINE_FACTOR = 0.1;
const KEY_DIRECTIONS = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
};
/** Near the centre a small movement is a large angle, so it is ignored. */
const DEAD_ZONE_FRACTION = 0.1;

/** Returns the clockwise turns about the centre of `bounds` of a pointer's last movement. */
function measureTurns(bounds, {clientX, clientY}, movementX, movementY) {
  const x = clientX - bounds.left - bounds.width / 2;
  const y = clientY - bounds.top - bounds.height / 2;
  const [fromX, fromY] = [x - movementX, y - movementY];
  const radius = Math.min(Math.hypot(x, y), Math.hypot(fromX, fromY));
  if (radius < bounds.width * DEAD_ZONE_FRACTION) {
    return 0;
  }
  return Math.atan2(fromX * y - fromY * x, fromX * x + fromY * y) / Math.PI / 2;
}

/** Moves the playhead by the angle turned, with one locate in flight at a time. Shift makes it fine. */
export default function JogWheel({canMove}) {
  const {t} = useTranslation('daw');
  const [seconds, isPositionKnown] = useValues([
    'transport.seconds',
    'transport.isPositionKnown',
  ]);
  const [turns, setTurns] = useState(0);
  const jogRef = useRef(null);
  const isDisabled = !canMove || !isPositionKnown;

  function startJog() {
    jogRef.current = {targetSeconds: getPlayheadSeconds(), isSending: false};
  }

  // After a refusal `isSending` stays set, which ends the locates of this turn.
  async function jogBy(offsetSeconds) {
    const jog = jogRef.current;
    jog.targetSeconds = clamp(
      jog.targetSeconds + offsetSeconds,
      0,
      MAX_SECONDS,
    );
    while (!jog.isSending && jog.sentSeconds !== jog.targetSeconds) {
      jog.isSending = true;
      jog.sentSeconds = jog.targetSeconds;
      jog.isSending = Boolean((await locateTo(jog.sentSeconds)).error);
    }
  }

  const drag = useDrag({
    isDisabled,
    onStart: startJog,
    onMove({event, movementX, movementY}) {
      const bounds = event.currentTarget.getBoundingClientRect();
      const moved = measureTurns(bounds, event, movementX, movementY);
      setTurns(current => current + moved);
      jogBy(moved * SECONDS_PER_TURN * (event.shiftKey ? FINE_FACTOR : 1));
    },
  });

  function handleKeyDown(event) {
    const direction = KEY_DIRECTIONS[event.key];
    if (direction && !isDisabled) {
      event.preventDefault();
      const step = KEY_STEP_SECONDS * (event.shiftKey ? FINE_FACTOR : 1);
      setTurns(current => current + (direction * step) / SECONDS_PER_TURN);
      startJog();
      jogBy(direction * step);
    }
  }

  return (
    <div
      {...drag}
      role="slider"
      tabIndex={0}
      aria-label={t('controls.jog')}
      aria-valuemin={0}
      aria-valuemax={MAX_SECONDS}
      aria-valuenow={Number(seconds.toFixed(2))}
      aria-valuetext={
        isPositionKnown ? formatTime(seconds) : t('states.unknown')
      }
      aria-disabled={isDisabled}
      className={styles.wheel}
      onKeyDown={handleKeyDown}>
      <svg aria-hidden viewBox="-50 -50 100 100">
        <circle r="50" className={styles.base} />
        <circle r="45.5" pathLength="144" className={styles.ticks} />
        <g transform={`rotate(${turns * 360})`}>
          <circle r="39" className={styles.dial} />
          <circle cx="17" cy="-19" r="8.5" className={styles.dimple} />
        </g>
      </svg>
    </div>
  );
}
