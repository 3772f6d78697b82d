import {ActivityIndicator, StyleSheet} from 'react-native';
import colors from '../assets/constants/colors';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

/** A centred explanation of an empty, loading or failed state. Without `icon` it shows a spinner. */
export default function MessageCard({icon, tone, title, message, detail}) {
  return (
    <Card style={styles.card}>
      {icon ? (
        <Icon name={icon} tone={tone} size={44} />
      ) : (
        <ActivityIndicator size="large" color={colors.accent} />
      )}
      {title && (
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
      )}
      <AppText isCentered>{message}</AppText>
      {Boolean(detail) && (
        <AppText variant="caption" isCentered selectable>
          {detail}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', paddingHorizontal: 20, paddingVertical: 28},
});
