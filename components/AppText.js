import {StyleSheet, Text} from 'react-native';
import colors from '../assets/constants/colors';
import {fonts, toneColors} from '../assets/styles/theme';

/** Text in one of the app's type styles. `tone` is a key of `toneColors`. */
export default function AppText({
  variant = 'body',
  tone,
  isCentered,
  style,
  ...textProps
}) {
  return (
    <Text
      style={[
        styles.base,
        styles[variant],
        tone && {color: toneColors[tone]},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  base: {
    color: colors.text,
    fontFamily: fonts.regular,
    fontVariant: ['lining-nums'],
  },
  centered: {textAlign: 'center'},
  title: {fontFamily: fonts.bold, fontSize: 24, lineHeight: 30},
  figure: {fontFamily: fonts.bold, fontSize: 28, lineHeight: 34},
  heading: {fontFamily: fonts.bold, fontSize: 20, lineHeight: 26},
  body: {fontSize: 15, lineHeight: 22},
  strong: {fontFamily: fonts.bold, fontSize: 15, lineHeight: 22},
  caption: {
    color: colors.secondaryText,
    fontSize: 13,
    letterSpacing: 0.1,
    lineHeight: 18,
  },
  label: {
    color: colors.secondaryText,
    fontFamily: fonts.bold,
    fontSize: 11,
    letterSpacing: 0.9,
    lineHeight: 16,
    textTransform: 'uppercase',
  },
});
