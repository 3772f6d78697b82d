import {clamp} from '../../../utils/numbers';
import {convertToX} from './geometry';
import {useViewStore} from './viewStore';

/** An end that is further outside the view than this is drawn here. */
const OVERHANG_PX = 60;

/** An absolutely positioned element that covers `range` on the timeline. */
export default function Span({range, ...props}) {
  const view = useViewStore();
  const [left, right] = [range.startSeconds, range.endSeconds].map(seconds =>
    clamp(convertToX(view, seconds), -OVERHANG_PX, view.width + OVERHANG_PX),
  );
  return <div {...props} style={{left, width: right - left}} />;
}
