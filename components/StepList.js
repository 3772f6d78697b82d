import {Trans, useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import colors from '../assets/constants/colors';
import {metrics, sharedStyles} from '../assets/styles/theme';
import AppText from './AppText';
import List from './List';

const MARKUP = {b: <AppText variant="strong" />};

/** Numbered instructions. `stepsKey` names an array of translations, which may use `<b>`. */
export default function StepList({stepsKey}) {
  const {t} = useTranslation();
  return (
    <List>
      {t(stepsKey, {returnObjects: true}).map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.badge}>
            <AppText
              variant="strong"
              maxFontSizeMultiplier={1.1}
              style={styles.number}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={sharedStyles.fill}>
            <Trans i18nKey={`${stepsKey}.${index}`} components={MARKUP} />
          </AppText>
        </View>
      ))}
    </List>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    gap: metrics.gap,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  badge: {
    alignItems: 'center',
    backgroundColor: colors.accent,
    borderRadius: 12,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
  number: {color: colors.textOnAccent, fontSize: 14},
});
