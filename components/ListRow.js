import {Pressable, StyleSheet, View} from 'react-native';
import colors from '../assets/constants/colors';
import {sharedStyles} from '../assets/styles/theme';
import AppText from './AppText';
import Icon from './Icon';

/**
 * One row of a `List`. With `onPress` it is a button, and shows a chevron
 * unless it has an `accessory`. Other props reach the `Pressable`.
 */
export default function ListRow({
  icon,
  iconTone,
  title,
  detail,
  accessory,
  isDisabled = false,
  onPress,
  ...pressableProps
}) {
  const content = (
    <>
      {icon && <Icon name={icon} tone={iconTone} />}
      <View style={sharedStyles.fill}>
        <AppText variant="strong">{title}</AppText>
        {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
      </View>
      {accessory ?? (onPress && <Icon name="chevron-right" />)}
    </>
  );
  if (!onPress) {
    return <View style={[sharedStyles.row, styles.row]}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({pressed}) => [
        sharedStyles.row,
        styles.row,
        pressed && styles.pressed,
        isDisabled && sharedStyles.disabled,
      ]}
      {...pressableProps}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    backgroundColor: colors.surface,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  pressed: {backgroundColor: colors.control},
});
