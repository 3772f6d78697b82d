import {ActivityIndicator, Pressable, StyleSheet} from 'react-native';
import colors from '../assets/constants/colors';
import {sharedStyles} from '../assets/styles/theme';
import AppText from './AppText';
import Icon from './Icon';

const VARIANT_COLORS = {
  primary: {backgroundColor: colors.accent, color: colors.textOnAccent},
  secondary: {backgroundColor: colors.control, color: colors.text},
  danger: {backgroundColor: colors.control, color: colors.dangerText},
};

/** A full-width button. While `isPending` it shows a spinner and ignores presses. */
export default function PillButton({
  label,
  icon,
  variant = 'primary',
  isPending = false,
  isDisabled = false,
  onPress,
}) {
  const {backgroundColor, color} =
    VARIANT_COLORS[isDisabled ? 'secondary' : variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.button,
        {backgroundColor},
        pressed && sharedStyles.pressed,
        isDisabled && sharedStyles.disabled,
      ]}>
      {isPending && <ActivityIndicator color={color} />}
      {icon && !isPending && <Icon name={icon} color={color} size={20} />}
      <AppText variant="strong" isCentered style={[styles.label, {color}]}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: 24,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: 20,
    paddingVertical: 8,
  },
  label: {flexShrink: 1},
});
