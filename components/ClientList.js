import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import colors from '../assets/constants/colors';
import {formatDurationSince} from '../utils/format';
import AppText from './AppText';
import List from './List';
import ListRow from './ListRow';

const ROLE_ICONS = {engineer: 'tablet', musician: 'headphones'};

/** @param {{clients: import('../api/ownerApi').Schemas['ConnectedClient'][]}} props */
export default function ClientList({clients}) {
  const {t} = useTranslation();

  function describeClient({detail, connectedAt}) {
    const duration = formatDurationSince(connectedAt);
    return [detail, t('status.connectedFor', {duration})]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <List label={t('status.clients', {count: clients.length})}>
      {clients.length === 0 && (
        <ListRow
          icon="qr-code-2"
          title={t('status.noClients')}
          detail={t('status.noClientsDetail')}
        />
      )}
      {clients.map(client => (
        <ListRow
          key={client.id}
          icon={ROLE_ICONS[client.role]}
          title={client.name || t('status.unnamedClient')}
          detail={describeClient(client)}
          accessory={
            <AppText variant="label" style={styles.role}>
              {t(`status.roles.${client.role}`)}
            </AppText>
          }
        />
      ))}
    </List>
  );
}

const styles = StyleSheet.create({
  role: {
    backgroundColor: colors.control,
    borderRadius: 6,
    paddingHorizontal: 9,
    paddingVertical: 4,
  },
});
