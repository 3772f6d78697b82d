import {useEffect, useRef, useState} from 'react';
import useValues from '../../../hooks/useValues';
import {convertToX} from './geometry';
import createPlayheadClock from './playheadClock';
import styles from './Timeline.module.css';
import {followPlayhead, useViewStore} from './viewStore';

const PATHS = [
  'transport.state',
  'transport.seconds',
  'transport.isPositionKnown',
];

/** The line at the transport's position, which it moves outside React on every display frame. */
export default function Playhead() {
  const [state, seconds, isKnown] = useValues(PATHS);
  const [clock] = useState(createPlayheadClock);
  const lineRef = useRef(null);
  const isMoving = isKnown && (state === 'playing' || state === 'recording');

  useEffect(() => {
    clock.report(seconds, isMoving, performance.now());
    if (isKnown) {
      followPlayhead(seconds);
    }
    let frameId;
    function moveLine() {
      const time = clock.getSeconds(performance.now());
      const x = convertToX(useViewStore.getState(), time);
      lineRef.current?.style.setProperty('transform', `translateX(${x}px)`);
    }
    function animateLine() {
      moveLine();
      frameId = isMoving && requestAnimationFrame(animateLine);
    }
    animateLine();
    const unsubscribe = useViewStore.subscribe(moveLine);
    return () => {
      cancelAnimationFrame(frameId);
      unsubscribe();
    };
  }, [clock, seconds, isKnown, isMoving]);

  return (
    <div className={styles.playheadArea}>
      <div
        ref={lineRef}
        hidden={!isKnown}
        data-state={state}
        className={styles.playhead}
      />
    </div>
  );
}
