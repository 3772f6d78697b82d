import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {toneColors} from '../assets/styles/theme';
import AppText from './AppText';

const STAGE_TONES = {
  running: 'success',
  starting: 'warning',
  stopped: 'neutral',
};

/** A dot and a word for the server's `stage`. */
export default function ServerBadge({stage}) {
  const {t} = useTranslation();
  const backgroundColor = toneColors[STAGE_TONES[stage] ?? 'danger'];
  return (
    <View style={styles.badge}>
      <View style={[styles.dot, {backgroundColor}]} />
      <AppText variant="strong">
        {t([`status.badge.${stage}`, 'status.badge.problem'])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', flexDirection: 'row', gap: 8},
  dot: {borderRadius: 5, height: 10, width: 10},
});
