import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import colors from '../assets/constants/colors';
import {sharedStyles} from '../assets/styles/theme';
import {formatDateTime, formatFileSize} from '../utils/format';
import Icon from './Icon';
import ListRow from './ListRow';

/** A stored backup. A tap opens its menu, and a swipe reveals Delete. */
export default function BackupRow({file, onPress, onDelete}) {
  const {t} = useTranslation();
  const title = formatDateTime(file.modifiedAt);

  function renderDeleteAction(_progress, _translation, swipeable) {
    return (
      <Pressable
        role="button"
        aria-label={t('backups.deleteNamed', {name: title})}
        onPress={() => {
          swipeable.close();
          onDelete();
        }}
        style={({pressed}) => [styles.action, pressed && sharedStyles.pressed]}>
        <Icon name="delete" color={colors.text} size={24} />
      </Pressable>
    );
  }

  return (
    <Swipeable overshootRight={false} renderRightActions={renderDeleteAction}>
      <ListRow
        icon={file.isAutomatic ? 'history' : 'description'}
        title={title}
        detail={t(file.isAutomatic ? 'backups.automatic' : 'backups.manual', {
          size: formatFileSize(file.size),
        })}
        accessory={<Icon name="more-vert" />}
        onPress={onPress}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    backgroundColor: colors.danger,
    justifyContent: 'center',
    width: 76,
  },
});
