import {useEffect, useRef} from 'react';
import useCanvasSize from '../../hooks/useCanvasSize';
import {subscribeToMeter} from '../../store/meterStore';
import {getMeterColour} from '../../utils/drawMeter';
import {toMeterFraction} from '../../utils/meterBallistics';
import {colors} from '../../utils/theme';
import {CHANNELS_PER_PAGE} from './mixerView';

const BAR_WIDTH_RATIO = 0.68;
const MIN_HEIGHT_RATIO = 0.08;

function getBarColour({isStale, isClipped}, fraction) {
  if (isClipped) {
    return colors.danger;
  }
  return isStale ? colors.secondaryText : getMeterColour(fraction);
}

/** The levels of a page's channels as small bars; a latched clip keeps its bar red. */
export default function PageMeters({channelIds, className}) {
  const canvasRef = useRef(null);
  const {width, height} = useCanvasSize(canvasRef);
  const channelList = channelIds.join(' ');

  useEffect(() => {
    const context = canvasRef.current.getContext('2d');
    const pitch = Math.floor(width / CHANNELS_PER_PAGE + 0.25);
    const unsubscribers = channelList.split(' ').map((channelId, index) => {
      let drawnKey;
      return subscribeToMeter(channelId, meter => {
        const fraction = toMeterFraction(
          Math.max(...meter.bars.map(bar => bar.levelDb)),
        );
        const barHeight = Math.round(
          Math.max(fraction, MIN_HEIGHT_RATIO) * height,
        );
        const colour = getBarColour(meter, fraction);
        if (drawnKey !== colour + barHeight) {
          drawnKey = colour + barHeight;
          context.clearRect(index * pitch, 0, pitch, height);
          context.fillStyle = colour;
          context.fillRect(
            index * pitch,
            height - barHeight,
            Math.round(pitch * BAR_WIDTH_RATIO),
            barHeight,
          );
        }
      });
    });
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [channelList, width, height]);

  return (
    <canvas
      ref={canvasRef}
      width={width}
      height={height}
      aria-hidden
      className={className}
    />
  );
}
