import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import useValue from '../../../hooks/useValue';
import {getValue, subscribeToPath} from '../../../store/pathStore';
import {convertToX} from './geometry';
import createPlayheadClock, {MAX_EXTRAPOLATION_MS} from './playheadClock';
import ScrollLayer from './ScrollLayer';
import styles from './Timeline.module.css';
import {followPlayhead} from './viewStore';

const SECONDS_PATH = 'transport.seconds';

/** Each position report restarts an animation, which the browser runs off the main thread. */
function Line({tile, state}) {
  const [clock] = useState(createPlayheadClock);
  const lineRef = useRef(null);
  const isMoving = state === 'playing' || state === 'recording';

  useLayoutEffect(() => {
    let animation;
    function animateLine() {
      const now = performance.now();
      clock.report(getValue(SECONDS_PATH), isMoving, now);
      const transform = [now, now + MAX_EXTRAPOLATION_MS].map(
        time => `translateX(${convertToX(tile, clock.getSeconds(time))}px)`,
      );
      animation?.cancel();
      animation = lineRef.current.animate(
        {transform},
        {duration: isMoving ? MAX_EXTRAPOLATION_MS : 0, fill: 'forwards'},
      );
      // Left to itself it would start a frame later, and stutter at each report.
      animation.startTime = now;
    }
    animateLine();
    const unsubscribe = subscribeToPath(SECONDS_PATH, animateLine);
    return () => {
      unsubscribe();
      animation.cancel();
    };
  }, [clock, tile, isMoving]);

  return (
    <div
      ref={lineRef}
      data-testid="playhead"
      data-state={state}
      className={styles.playhead}
    />
  );
}

/** The line at the transport's position while that is known, which the view follows. */
export default function Playhead() {
  const state = useValue('transport.state');
  const isKnown = useValue('transport.isPositionKnown');

  useEffect(() => {
    const followPosition = () =>
      isKnown && followPlayhead(getValue(SECONDS_PATH));
    followPosition();
    return subscribeToPath(SECONDS_PATH, followPosition);
  }, [isKnown]);

  return (
    <div className={styles.playheadArea}>
      {isKnown && (
        <ScrollLayer>{tile => <Line tile={tile} state={state} />}</ScrollLayer>
      )}
    </div>
  );
}
