import Svg, {G} from 'react-native-svg';
import colors from '../../assets/constants/colors';

/** The 330 by 140 canvas and the line style that all drawings share. */
export default function Drawing({label, height = 132, children}) {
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
