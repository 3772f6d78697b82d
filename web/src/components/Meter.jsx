import {useEffect, useRef} from 'react';
import useCanvasSize from '../hooks/useCanvasSize';
import {subscribeToMeter} from '../store/meterStore';
import classNames from '../utils/classNames';
import {createMeterPainter} from '../utils/drawMeter';
import styles from './Meter.module.css';

/** A channel's level meter, which fills its parent. The screen must call `useView` for its section. */
export default function Meter({channelId, className}) {
  const canvasRef = useRef(null);
  const {width, height} = useCanvasSize(canvasRef);

  useEffect(() => {
    const canvas = canvasRef.current;
    const paintBars = createMeterPainter(canvas);
    return subscribeToMeter(channelId, ({bars, isStale}) => {
      paintBars(bars);
      canvas.classList.toggle(styles.stale, isStale);
    });
  }, [channelId, width, height]);

  return (
    <canvas
      ref={canvasRef}
      width={width}
      height={height}
      aria-hidden
      className={classNames(styles.meter, className)}
    />
  );
}
