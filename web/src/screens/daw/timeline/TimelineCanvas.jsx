import {useEffect, useRef} from 'react';
import useElementSize from '../../../hooks/useElementSize';
import styles from './Timeline.module.css';
import {useViewStore} from './viewStore';

/**
 * Fills its parent, and calls `draw(context, view, markers, height)` whenever the
 * view changes. `isUniform` means that every row is the same, so one is stretched.
 */
export default function TimelineCanvas({draw, markers, isUniform}) {
  const canvasRef = useRef(null);
  const size = useElementSize(canvasRef);
  const height = isUniform ? 1 : size.height;
  const scale = window.devicePixelRatio;

  useEffect(() => {
    const context = canvasRef.current.getContext('2d');
    function redraw() {
      context.setTransform(scale, 0, 0, scale, 0, 0);
      context.clearRect(0, 0, size.width, height);
      draw(context, useViewStore.getState(), markers, height);
    }
    redraw();
    return useViewStore.subscribe(redraw);
  }, [draw, markers, size.width, height, scale]);

  return (
    <canvas
      ref={canvasRef}
      aria-hidden
      width={Math.round(size.width * scale)}
      height={Math.floor(height * scale)}
      className={styles.canvas}
    />
  );
}
