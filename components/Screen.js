import {useRouter} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import colors from '../assets/constants/colors';
import {metrics, sharedStyles} from '../assets/styles/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import ScreenFrame from './ScreenFrame';

/** In a shorter window, such as a phone on its side, the footer scrolls with the content. */
const MIN_HEIGHT_FOR_FIXED_FOOTER = 500;

/** A title, scrolling content, and a `footer` of actions. */
export default function Screen({
  title,
  hasBackButton,
  titleAccessory,
  footer,
  children,
}) {
  const {t} = useTranslation();
  const router = useRouter();
  const isFooterFixed =
    useWindowDimensions().height >= MIN_HEIGHT_FOR_FIXED_FOOTER;
  return (
    <ScreenFrame>
      <View style={[styles.header, hasBackButton && styles.headerWithBack]}>
        {hasBackButton && (
          <IconButton
            name="arrow-back"
            color={colors.text}
            label={t('common.back')}
            onPress={() => router.back()}
          />
        )}
        <AppText variant="title" role="heading" style={sharedStyles.fill}>
          {title}
        </AppText>
        {titleAccessory}
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        {children}
        {!isFooterFixed && footer}
      </ScrollView>
      {isFooterFixed && footer && <View style={styles.footer}>{footer}</View>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 4,
    minHeight: 60,
    paddingHorizontal: metrics.gutter,
    paddingVertical: 8,
  },
  headerWithBack: {paddingLeft: 4},
  content: {
    gap: metrics.gap,
    paddingBottom: metrics.gutter,
    paddingHorizontal: metrics.gutter,
  },
  footer: {
    gap: 10,
    paddingBottom: metrics.gap,
    paddingHorizontal: metrics.gutter,
    paddingTop: 8,
  },
});
