import {useWindowDimensions} from 'react-native';
import Svg, {G} from 'react-native-svg';
import colors from '../../assets/constants/colors';

const FULL_HEIGHT = 140;
const COMPACT_HEIGHT = 104;
const MIN_WINDOW_HEIGHT_FOR_FULL = 700;

/** The 330 by 140 canvas and the line style that all drawings share. */
export default function Drawing({label, children}) {
  const windowHeight = useWindowDimensions().height;
  const height =
    windowHeight >= MIN_WINDOW_HEIGHT_FOR_FULL ? FULL_HEIGHT : COMPACT_HEIGHT;
  return (
    <Svg
      role="img"
      aria-label={label}
      width="100%"
      height={height}
      viewBox="0 0 330 140">
      <G
        fill="none"
        stroke={colors.text}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={2}>
        {children}
      </G>
    </Svg>
  );
}
