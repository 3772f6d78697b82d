import {Pressable, StyleSheet} from 'react-native';
import {metrics, sharedStyles} from '../assets/styles/theme';
import Icon from './Icon';

/** A button that shows only an icon; `label` is its accessible name. */
export default function IconButton({label, onPress, ...iconProps}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({pressed}) => [styles.button, pressed && sharedStyles.pressed]}>
      <Icon {...iconProps} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    height: metrics.touchTarget,
    justifyContent: 'center',
    width: metrics.touchTarget,
  },
});
