import {Redirect} from 'expo-router';
import {Tabs} from 'expo-router/js-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import colors from '../../assets/constants/colors';
import {fonts} from '../../assets/styles/theme';
import Icon from '../../components/Icon';
import {useBridgeState} from '../../hooks/useServices';

const TAB_BAR_HEIGHT = 62;

function buildTabOptions(title, iconName) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({color}) => <Icon name={iconName} color={color} size={24} />,
  };
}

export default function TabsLayout() {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const hasSeenGuide = useBridgeState(state => state.settings.hasSeenGuide);
  if (!hasSeenGuide) {
    return <Redirect href="/guide" />;
  }
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, {height: TAB_BAR_HEIGHT + insets.bottom}],
      }}>
      <Tabs.Screen
        name="index"
        options={buildTabOptions(t('tabs.setup'), 'cable')}
      />
      <Tabs.Screen
        name="status"
        options={buildTabOptions(t('tabs.status'), 'monitor-heart')}
      />
      <Tabs.Screen
        name="settings"
        options={buildTabOptions(t('tabs.settings'), 'settings')}
      />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: `${colors.recess}D9`,
    borderTopWidth: 0,
    elevation: 0,
    paddingTop: 4,
    position: 'absolute',
  },
  label: {fontFamily: fonts.regular, fontSize: 12, fontWeight: 'normal'},
});
