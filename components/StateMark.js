import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import colors from '../assets/constants/colors';
import Icon from './Icon';

const ICON_PROPS = {
  passed: {name: 'check-circle', tone: 'success'},
  attention: {name: 'error', tone: 'warning'},
  inactive: {name: 'remove-circle-outline', tone: 'neutral'},
};

/** The mark at the end of a row: `passed`, `attention`, `inactive` or `pending`. */
export default function StateMark({state}) {
  const {t} = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`marks.${state}`)}>
      {state === 'pending' ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        <Icon {...ICON_PROPS[state]} />
      )}
    </View>
  );
}
