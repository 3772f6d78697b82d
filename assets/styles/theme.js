import {StyleSheet} from 'react-native';
import colors from '../constants/colors';

export const fonts = {regular: 'Raleway_500Medium', bold: 'Raleway_700Bold'};

export const metrics = {gutter: 16, gap: 12, radius: 10, touchTarget: 44};

/** The colour of an icon or a text, by the meaning that it carries. */
export const toneColors = {
  neutral: colors.secondaryText,
  accent: colors.accent,
  success: colors.success,
  warning: colors.warning,
  danger: colors.dangerText,
};

export const sharedStyles = StyleSheet.create({
  fill: {flex: 1},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
  row: {flexDirection: 'row', alignItems: 'center', gap: metrics.gap},
  stack: {gap: metrics.gap},
});
