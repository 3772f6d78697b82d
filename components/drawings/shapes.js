import {Circle, G, Path, Rect, Text} from 'react-native-svg';
import colors from '../../assets/constants/colors';
import {fonts} from '../../assets/styles/theme';

/** A line of text; `y` is its baseline. */
export function Label({color = colors.secondaryText, anchor, ...textProps}) {
  return (
    <Text
      fill={color}
      stroke="none"
      fontFamily={fonts.bold}
      fontSize={10}
      textAnchor={anchor}
      {...textProps}
    />
  );
}

/** A phone, 48 by 86. */
export function PhoneShape({x, y, children}) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={48} height={86} rx={8} />
      <Path d="M18 77h12" />
      {children}
    </G>
  );
}

/** A USB-MIDI interface, 52 by 30. */
export function InterfaceShape({x, y, color = colors.text}) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={52} height={30} rx={6} stroke={color} />
      <Circle cx={12} cy={15} r={2.5} fill={color} stroke="none" />
      <Path d="M24 11h17M24 19h17" stroke={colors.secondaryText} />
    </G>
  );
}

/** Four faders, 58 by 40. */
export function FaderBank({x, y, color = colors.text}) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d="M5 0v40M21 0v40M37 0v40M53 0v40"
        stroke={colors.secondaryText}
        strokeWidth={1.5}
      />
      <Path
        d="M0 27h10M16 13h10M32 21h10M48 9h10"
        stroke={color}
        strokeWidth={4}
      />
    </G>
  );
}

/** A console, 112 by 94, with room for two jack labels on its left. */
export function ConsoleShape({x, y, faderColor}) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={112} height={94} rx={8} />
      <Rect x={40} y={10} width={60} height={22} rx={3} />
      <FaderBank x={41} y={43} color={faderColor} />
    </G>
  );
}

/** A WiFi symbol, 44 wide, whose dot is at `x`, `y`. */
export function WifiShape({x, y, color}) {
  return (
    <G transform={`translate(${x} ${y})`} stroke={color} strokeWidth={3}>
      <Path d="M-8 -8a11 11 0 0 1 16 0M-15 -15a21 21 0 0 1 30 0M-22 -22a31 31 0 0 1 44 0" />
      <Circle r={3} fill={color} stroke="none" />
    </G>
  );
}
