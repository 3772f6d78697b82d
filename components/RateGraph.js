import Svg, {Polygon, Polyline} from 'react-native-svg';
import colors from '../assets/constants/colors';

const WIDTH = 330;
const HEIGHT = 52;
const PADDING = 2;
/** The smallest full-scale rate, so that an idle link looks idle. */
const MIN_SCALE = 20;

/** An area graph of `rates`, oldest first. */
export default function RateGraph({label, rates}) {
  const scale = (HEIGHT - 2 * PADDING) / Math.max(MIN_SCALE, ...rates);
  const step = WIDTH / Math.max(1, rates.length - 1);
  const points = rates
    .map((rate, index) => `${index * step},${HEIGHT - PADDING - rate * scale}`)
    .join(' ');
  return (
    <Svg
      role="img"
      aria-label={label}
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none">
      <Polygon
        points={`0,${HEIGHT} ${points} ${WIDTH},${HEIGHT}`}
        fill={colors.accent}
        fillOpacity={0.14}
      />
      <Polyline
        points={points}
        fill="none"
        stroke={colors.accent}
        strokeLinejoin="round"
        strokeWidth={2}
      />
    </Svg>
  );
}
