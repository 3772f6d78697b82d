import {StyleSheet, View} from 'react-native';
import colors from '../assets/constants/colors';
import {metrics, sharedStyles, toneColors} from '../assets/styles/theme';
import AppText from './AppText';
import Icon from './Icon';

const TONE_ICONS = {
  neutral: 'info',
  success: 'check-circle',
  warning: 'warning',
  danger: 'error',
};

/** A short message beside an icon. Screen readers announce every tone but `neutral`. */
export default function Notice({tone = 'neutral', icon, message}) {
  const isAlert = tone !== 'neutral';
  return (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'polite' : 'off'}
      style={[styles.notice, isAlert && {borderColor: toneColors[tone]}]}>
      <Icon name={icon ?? TONE_ICONS[tone]} tone={tone} size={20} />
      <AppText
        variant="caption"
        style={[sharedStyles.fill, isAlert && styles.alertText]}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    backgroundColor: colors.surface,
    borderColor: colors.surface,
    borderRadius: metrics.radius,
    borderWidth: 1,
    flexDirection: 'row',
    gap: metrics.gap,
    padding: 13,
  },
  alertText: {color: colors.text},
});
