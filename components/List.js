import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import colors from '../assets/constants/colors';
import {metrics} from '../assets/styles/theme';
import AppText from './AppText';

/** A card of rows with dividers, under an optional `label`. */
export default function List({label, children}) {
  return (
    <View>
      {label && (
        <AppText variant="label" role="heading" style={styles.label}>
          {label}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {marginBottom: 8, marginTop: 4},
  card: {
    backgroundColor: colors.surface,
    borderRadius: metrics.radius,
    overflow: 'hidden',
  },
  divider: {backgroundColor: colors.control, height: 1, marginHorizontal: 14},
});
