import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import colors from '../assets/constants/colors';

const LINE_COUNT = 22;
const LINE_SPACING = 40;

function buildContourPath(index) {
  const y = index * LINE_SPACING;
  const amplitude = 34 * Math.sin(index * 0.55 + 1);
  const drift = 22 * Math.cos(index * 0.4);
  return `M0 ${y}C70 ${y - amplitude} 130 ${y - amplitude} 200 ${y}S330 ${y + amplitude} 400 ${y + drift}`;
}

const CONTOUR_PATH = Array.from({length: LINE_COUNT}, (_, index) =>
  buildContourPath(index),
).join('');

/** The faint line texture behind every screen. */
function ContourBackground() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 400 850"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}>
      <Path
        d={CONTOUR_PATH}
        fill="none"
        stroke={colors.text}
        strokeOpacity={0.045}
        strokeWidth={1.5}
      />
    </Svg>
  );
}

export default memo(ContourBackground);
