import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {StyleSheet, View} from 'react-native';
import colors from '../assets/constants/colors';
import {fonts, metrics} from '../assets/styles/theme';
import AppText from './AppText';

/** A labelled number-pad field for a `Sheet`, with its `errorMessage` beneath it. */
export default function DigitField({label, errorMessage, ...inputProps}) {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <BottomSheetTextInput
        aria-label={label}
        inputMode="numeric"
        autoComplete="off"
        cursorColor={colors.accent}
        style={[styles.input, errorMessage && styles.invalidInput]}
        {...inputProps}
      />
      {errorMessage && (
        <AppText
          variant="caption"
          tone="danger"
          role="alert"
          aria-live="polite">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  input: {
    backgroundColor: colors.recess,
    borderColor: colors.control,
    borderRadius: metrics.radius,
    borderWidth: 1,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: 20,
    fontVariant: ['lining-nums'],
    letterSpacing: 2,
    minHeight: 52,
    paddingHorizontal: 14,
  },
  invalidInput: {borderColor: colors.dangerText},
});
