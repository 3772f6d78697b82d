import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import colors from '../assets/constants/colors';

/** A bar that eases toward `progress`, from 0 to 1. */
export default function ProgressBar({label, progress}) {
  const percent = Math.round(progress * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.recess,
    borderRadius: 3,
    height: 6,
    overflow: 'hidden',
  },
  fill: {backgroundColor: colors.accent, height: '100%'},
});
