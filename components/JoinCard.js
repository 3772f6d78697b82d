import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import colors from '../assets/constants/colors';
import {metrics} from '../assets/styles/theme';
import {useServices} from '../hooks/useServices';
import AppText from './AppText';
import Card from './Card';
import IconButton from './IconButton';

const MAX_CODE_SIZE = 184;
const CODE_HEIGHT_FRACTION = 0.26;

/** The QR code and the address of the web console at `host` ("address:port"). */
export default function JoinCard({host}) {
  const {t} = useTranslation();
  const {device} = useServices();
  const {height} = useWindowDimensions();
  const [copiedHost, setCopiedHost] = useState(null);
  const url = `http://${host}`;
  const isCopied = copiedHost === host;

  async function copyAddress() {
    await device.copyText(url);
    setCopiedHost(host);
  }

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('join.codeLabel', {url})}
        style={styles.code}>
        <QRCode
          value={url}
          size={Math.min(MAX_CODE_SIZE, height * CODE_HEIGHT_FRACTION)}
          color={colors.recess}
        />
      </View>
      <View style={styles.address}>
        <AppText variant="heading" tone="accent" style={styles.host}>
          {host}
        </AppText>
        <IconButton
          name={isCopied ? 'check' : 'content-copy'}
          tone={isCopied ? 'success' : 'neutral'}
          size={18}
          label={t(isCopied ? 'join.copied' : 'join.copy')}
          onPress={copyAddress}
        />
      </View>
      <AppText variant="caption" isCentered>
        {t('join.hint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: 0, paddingTop: 20},
  code: {
    backgroundColor: colors.text,
    borderRadius: metrics.radius,
    padding: 18,
  },
  address: {
    alignItems: 'center',
    flexDirection: 'row',
    marginTop: 4,
    paddingLeft: 14,
  },
  host: {flexShrink: 1, letterSpacing: 0.6},
});
