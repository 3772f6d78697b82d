import {StyleSheet, View} from 'react-native';
import AppText from './AppText';

/** A large value under its label. */
export default function Figure({label, value, unit, isAlignedRight}) {
  return (
    <View accessible style={isAlignedRight && styles.alignedRight}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.valueRow}>
        <AppText variant="figure" style={unit && styles.valueCell}>
          {value}
        </AppText>
        {unit && <AppText variant="caption">{unit}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  alignedRight: {alignItems: 'flex-end'},
  valueRow: {alignItems: 'baseline', flexDirection: 'row', gap: 4},
  // Raleway has no tabular figures; a two-digit cell keeps the unit still.
  valueCell: {minWidth: 36},
});
