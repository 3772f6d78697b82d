import {StyleSheet, Switch, View} from 'react-native';
import colors from '../assets/constants/colors';
import ListRow from './ListRow';

const TRACK_COLORS = {false: colors.recess, true: `${colors.accent}66`};

/** A `ListRow` that acts as a switch, so that the whole row is the touch target. */
export default function SwitchRow({isOn, onChange, ...rowProps}) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={TRACK_COLORS}
            thumbColor={isOn ? colors.accent : colors.secondaryText}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {pointerEvents: 'none'},
});
