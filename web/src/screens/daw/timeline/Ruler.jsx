import {useEffect, useRef} from 'react';
import useElementSize from '../../../hooks/useElementSize';
import {locateTo} from '../actions';
import {drawRuler} from './drawTimeline';
import {convertToTime} from './geometry';
import MarkerFlags from './MarkerFlags';
import ScrollLayer from './ScrollLayer';
import styles from './Timeline.module.css';
import TimelineCanvas from './TimelineCanvas';
import useViewGestures from './useViewGestures';
import {resizeView, useViewStore} from './viewStore';

function handleTap(x, event) {
  if (!event.target.closest('button')) {
    locateTo(convertToTime(useViewStore.getState(), x));
  }
}

/** The time scale with the markers' flags. A tap moves the playhead there. Its width is the view's. */
export default function Ruler({markers}) {
  const rulerRef = useRef(null);
  const {width} = useElementSize(rulerRef);
  const gestures = useViewGestures(rulerRef, handleTap);

  useEffect(() => {
    if (width > 0) {
      resizeView(width);
    }
  }, [width]);

  return (
    <div
      ref={rulerRef}
      data-testid="ruler"
      className={styles.ruler}
      {...gestures}>
      <ScrollLayer>
        {tile => (
          <>
            <TimelineCanvas tile={tile} draw={drawRuler} markers={markers} />
            <MarkerFlags tile={tile} markers={markers} />
          </>
        )}
      </ScrollLayer>
    </div>
  );
}
