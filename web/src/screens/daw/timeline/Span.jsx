import {clamp} from '../../../utils/numbers';
import {convertToX} from './geometry';
import ScrollLayer from './ScrollLayer';
import styles from './Timeline.module.css';

/** An end that is further outside the tile than this is drawn here. */
const OVERHANG_PX = 60;

function getBounds(tile, {startSeconds, endSeconds}) {
  const [left, right] = [startSeconds, endSeconds].map(seconds =>
    clamp(convertToX(tile, seconds), -OVERHANG_PX, tile.width + OVERHANG_PX),
  );
  return {left, width: right - left};
}

/** An absolutely positioned element that covers `range` on the timeline. It is above the grid unless `isBehind`. */
export default function Span({range, isBehind, ...props}) {
  return (
    <ScrollLayer className={!isBehind && styles.raised}>
      {tile => <div {...props} style={getBounds(tile, range)} />}
    </ScrollLayer>
  );
}
