import {Raleway_500Medium} from '@expo-google-fonts/raleway/500Medium';
import {Raleway_700Bold} from '@expo-google-fonts/raleway/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import {useFonts} from 'expo-font';
import {ExpoRoot} from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import {useEffect} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useStore} from 'zustand';
import {sharedStyles} from './assets/styles/theme';
import {ServicesContext} from './hooks/useServices';
import i18n from './utils/i18n';
import routeContext from './utils/routeContext';

SplashScreen.preventAutoHideAsync();

/** @param {{services: import('./services/createAppServices').AppServices}} props */
export default function App({services}) {
  const [hasFonts, fontError] = useFonts({
    Raleway_500Medium,
    Raleway_700Bold,
    ...MaterialIcons.font,
  });
  const hasSettings = useStore(services.bridge.store, state => state.isLoaded);
  const isReady = hasSettings && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView style={sharedStyles.fill}>
          <ExpoRoot context={routeContext} />
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
