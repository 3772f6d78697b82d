import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {Stack} from 'expo-router';
import {StatusBar} from 'expo-status-bar';
import colors from '../assets/constants/colors';
import {useKeepScreenOn} from '../hooks/useKeepScreenOn';
import {usePolling} from '../hooks/usePolling';
import {useServices} from '../hooks/useServices';

const STATUS_INTERVAL_MS = 1000;
const SCREEN_OPTIONS = {
  headerShown: false,
  contentStyle: {backgroundColor: colors.background},
};

export {default as ErrorBoundary} from '../screens/ScreenError';

export const unstable_settings = {anchor: '(tabs)'};

export default function RootLayout() {
  const {bridge} = useServices();
  usePolling(bridge.refreshStatus, STATUS_INTERVAL_MS);
  useKeepScreenOn();
  return (
    <BottomSheetModalProvider>
      <StatusBar style="light" />
      <Stack screenOptions={SCREEN_OPTIONS} />
    </BottomSheetModalProvider>
  );
}
