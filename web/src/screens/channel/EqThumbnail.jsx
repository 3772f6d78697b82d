import {memo} from 'react';
import locale from '../../assets/locales/sound.json';
import {registerLocale} from '../../utils/i18n';
import {buildCurvePath, createEqAxes} from './eq/eqCurve';
import useEq from './eq/useEq';

// This module loads with the Mixer, so every screen has the wording of a failed undo.
registerLocale('sound', locale);

const WIDTH = 100;
const HEIGHT = 44;
const POINT_COUNT = 40;
const AXES = createEqAxes({left: 0, top: 4, width: WIDTH, height: HEIGHT - 8});

/** A channel's EQ curve on its strip; dashed and grey while bypassed. */
export default memo(function EqThumbnail({channelId, colour}) {
  const {filters, isBypassed} = useEq(channelId);
  if (!filters) {
    return null;
  }
  const curve = buildCurvePath(filters, AXES, POINT_COUNT);
  const stroke = isBypassed ? 'var(--color-secondary-text)' : colour;
  return (
    <svg
      aria-hidden="true"
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none">
      {!isBypassed && (
        <path d={`${curve}V${HEIGHT / 2}H0Z`} fill={colour} opacity={0.22} />
      )}
      <path
        d={curve}
        fill="none"
        stroke={stroke}
        strokeWidth={1.5}
        strokeDasharray={isBypassed ? '2 3' : undefined}
        vectorEffect="non-scaling-stroke"
      />
    </svg>
  );
});
