import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import useMediaQuery, {
  NARROW_SCREEN,
  SHORT_SCREEN,
} from '../../../hooks/useMediaQuery';
import useProfile from '../../../hooks/useProfile';
import {drawGrid} from './drawTimeline';
import Playhead from './Playhead';
import RegionHeader from './RegionHeader';
import RegionLane from './RegionLane';
import Ruler from './Ruler';
import ScrollLayer from './ScrollLayer';
import Span from './Span';
import styles from './Timeline.module.css';
import TimelineCanvas from './TimelineCanvas';
import TimelineNotice from './TimelineNotice';
import TrackHeader from './TrackHeader';
import TrackLane from './TrackLane';
import useEditableRegion from './useEditableRegion';
import useViewGestures from './useViewGestures';
import {storeView} from './viewStore';
import ZoomButtons from './ZoomButtons';

const REGION_ROW = '44px ';
const TRACK_ROW = 'minmax(46px, 1fr) ';

/** The ruler over the lanes of the regions and of `trackIds`. A phone has a region's lane only while it is on. */
export default function Timeline({trackIds, markers, onOpenOptions}) {
  const {t} = useTranslation('daw');
  const profile = useProfile();
  const isPhone = useMediaQuery(`${NARROW_SCREEN}, ${SHORT_SCREEN}`);
  const loop = useEditableRegion('loop');
  const punch = useEditableRegion('punch');
  const lanesRef = useRef(null);
  const gestures = useViewGestures(lanesRef);
  const timedMarkers = useMemo(
    () => markers.filter(marker => marker.seconds !== undefined),
    [markers],
  );

  useEffect(() => {
    window.addEventListener('pagehide', storeView);
    return () => {
      storeView();
      window.removeEventListener('pagehide', storeView);
    };
  }, []);

  const regions = [loop, punch].filter(
    region => profile.capabilities.punchLoop && (region.isOn || !isPhone),
  );
  const rowStyle = {
    gridTemplateRows:
      REGION_ROW.repeat(regions.length) +
      TRACK_ROW.repeat(Math.max(trackIds.length, 1)),
  };
  const lastSeconds = Math.max(
    timedMarkers[timedMarkers.length - 1]?.seconds ?? 0,
    ...regions.map(region => region.range?.endSeconds ?? 0),
  );

  return (
    <section aria-label={t('timeline.label')} className={styles.timeline}>
      <div className={styles.area}>
        <div className={styles.top}>
          <ZoomButtons lastSeconds={lastSeconds} />
          <Ruler markers={timedMarkers} />
        </div>
        <div tabIndex={0} className={styles.scroller}>
          <div className={styles.headers} style={rowStyle}>
            {regions.map(region => (
              <RegionHeader key={region.id} region={region} />
            ))}
            {trackIds.map(trackId => (
              <TrackHeader key={trackId} trackId={trackId} />
            ))}
            {!profile.capabilities.trackArm && (
              <p className={styles.noTracks}>
                {t('timeline.noTracks', {model: profile.name})}
              </p>
            )}
          </div>
          <div
            ref={lanesRef}
            className={styles.lanes}
            style={rowStyle}
            {...gestures}>
            {regions.map(region => (
              <RegionLane
                key={region.id}
                region={region}
                markers={timedMarkers}
              />
            ))}
            {trackIds.map(trackId => (
              <TrackLane
                key={trackId}
                trackId={trackId}
                punchRange={punch.isOn && punch.range}
              />
            ))}
            {trackIds.length === 0 && <div className={styles.lane} />}
            {loop.isOn && loop.range && (
              <Span isBehind range={loop.range} className={styles.loopWash} />
            )}
            <ScrollLayer>
              {tile => (
                <TimelineCanvas
                  tile={tile}
                  draw={drawGrid}
                  markers={timedMarkers}
                  isUniform
                />
              )}
            </ScrollLayer>
          </div>
        </div>
        <Playhead />
      </div>
      <TimelineNotice onOpenOptions={onOpenOptions} />
    </section>
  );
}
