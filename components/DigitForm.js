import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {sharedStyles} from '../assets/styles/theme';
import {useAction} from '../hooks/useAction';
import {describeError} from '../utils/describeError';
import DigitField from './DigitField';
import PillButton from './PillButton';

/**
 * One `DigitField` with Cancel and Save. An error that `onSave(text)` throws
 * shows beside the field, and the text stays.
 */
export default function DigitForm({
  initialText = '',
  onSave,
  onClose,
  ...fieldProps
}) {
  const {t} = useTranslation();
  const [text, setText] = useState(initialText);
  const save = useAction(async () => {
    await onSave(text.trim());
    onClose();
  });

  function changeText(nextText) {
    setText(nextText);
    save.clearError();
  }

  return (
    <View style={sharedStyles.stack}>
      <DigitField
        value={text}
        errorMessage={save.error && describeError(save.error)}
        onChangeText={changeText}
        onSubmitEditing={save.run}
        {...fieldProps}
      />
      <View style={sharedStyles.row}>
        <View style={sharedStyles.fill}>
          <PillButton
            label={t('common.cancel')}
            variant="secondary"
            onPress={onClose}
          />
        </View>
        <View style={sharedStyles.fill}>
          <PillButton
            label={t('common.save')}
            isPending={save.isPending}
            onPress={save.run}
          />
        </View>
      </View>
    </View>
  );
}
