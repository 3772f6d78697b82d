import {BottomTabBarHeightContext} from 'expo-router/js-tabs';
import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import colors from '../assets/constants/colors';
import ContourBackground from './ContourBackground';

/** The textured background, with its content clear of the system bars and the tab bar. */
export default function ScreenFrame({children}) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const padding = {
    paddingTop: insets.top,
    paddingBottom: tabBarHeight ?? insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={styles.background}>
      <ContourBackground />
      <View style={[styles.content, padding]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {backgroundColor: colors.background, flex: 1},
  content: {flex: 1},
});
