import {useLayoutEffect, useRef} from 'react';
import useElementSize from '../../../hooks/useElementSize';
import styles from './Timeline.module.css';

/**
 * Fills a `ScrollLayer` with `draw(context, tile, markers, height)`.
 * `isUniform` means that every row is the same, so that one is stretched.
 */
export default function TimelineCanvas({tile, draw, markers, isUniform}) {
  const canvasRef = useRef(null);
  const size = useElementSize(canvasRef);
  const height = isUniform ? 1 : size.height;
  const scale = window.devicePixelRatio;

  useLayoutEffect(() => {
    const context = canvasRef.current.getContext('2d');
    context.setTransform(scale, 0, 0, scale, 0, 0);
    context.clearRect(0, 0, tile.width, height);
    draw(context, tile, markers, height);
  }, [draw, tile, markers, height, scale]);

  return (
    <canvas
      ref={canvasRef}
      aria-hidden
      width={Math.round(tile.width * scale)}
      height={Math.floor(height * scale)}
      className={styles.canvas}
    />
  );
}
