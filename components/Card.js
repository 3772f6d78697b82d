import {StyleSheet, View} from 'react-native';
import colors from '../assets/constants/colors';
import {metrics} from '../assets/styles/theme';

/** A padded surface that stacks its children. */
export default function Card({style, children}) {
  return <View style={[styles.card, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: metrics.radius,
    gap: metrics.gap,
    padding: 14,
  },
});
