import {useRouter} from 'expo-router';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import colors from '../assets/constants/colors';
import {metrics, sharedStyles} from '../assets/styles/theme';
import AppText from '../components/AppText';
import Card from '../components/Card';
import CablingDrawing from '../components/drawings/CablingDrawing';
import EquipmentDrawing from '../components/drawings/EquipmentDrawing';
import MenuDrawing from '../components/drawings/MenuDrawing';
import NetworkDrawing from '../components/drawings/NetworkDrawing';
import PillButton from '../components/PillButton';
import ScreenFrame from '../components/ScreenFrame';
import StepList from '../components/StepList';
import {useServices} from '../hooks/useServices';

const PAGES = [
  {id: 'equipment', Drawing: EquipmentDrawing},
  {id: 'cabling', Drawing: CablingDrawing},
  {id: 'settings', Drawing: MenuDrawing},
  {id: 'join', Drawing: NetworkDrawing},
];

function GuidePage({page: {id, Drawing}, width, isCurrent}) {
  const {t} = useTranslation();
  return (
    <View aria-hidden={!isCurrent} style={{width}}>
      <ScrollView contentContainerStyle={styles.page}>
        <AppText variant="title" role="heading">
          {t(`guide.${id}.title`)}
        </AppText>
        <AppText tone="neutral">{t(`guide.${id}.message`)}</AppText>
        <Card>
          <Drawing />
        </Card>
        <StepList stepsKey={`guide.${id}.steps`} />
      </ScrollView>
    </View>
  );
}

/** The paged first-run guide, which Settings can open again. */
export default function Guide() {
  const {t} = useTranslation();
  const router = useRouter();
  const {bridge} = useServices();
  const pagerRef = useRef(null);
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === PAGES.length - 1;

  function finishGuide() {
    bridge.finishGuide();
    router.dismissTo('/');
  }

  function showNextPage() {
    pagerRef.current.scrollTo({x: (pageIndex + 1) * pageWidth});
    setPageIndex(pageIndex + 1);
  }

  // Rotating the phone changes the page width, but not the scroll offset.
  function realignPager() {
    pagerRef.current.scrollTo({x: pageIndex * pageWidth, animated: false});
  }

  return (
    <ScreenFrame>
      <View style={styles.header}>
        <AppText variant="label">
          {t('guide.progress', {page: pageIndex + 1, total: PAGES.length})}
        </AppText>
        <Pressable
          role="button"
          onPress={finishGuide}
          style={({pressed}) => [styles.skip, pressed && sharedStyles.pressed]}>
          <AppText variant="strong" tone="accent">
            {t('guide.skip')}
          </AppText>
        </Pressable>
      </View>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onLayout={({nativeEvent}) => setPageWidth(nativeEvent.layout.width)}
        onContentSizeChange={realignPager}
        onMomentumScrollEnd={({nativeEvent}) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
        }>
        {PAGES.map((page, index) => (
          <GuidePage
            key={page.id}
            page={page}
            width={pageWidth}
            isCurrent={index === pageIndex}
          />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <View style={styles.dots}>
          {PAGES.map(({id}, index) => (
            <View
              key={id}
              style={[styles.dot, index === pageIndex && styles.currentDot]}
            />
          ))}
        </View>
        <PillButton
          label={t(isLastPage ? 'guide.finish' : 'guide.next')}
          onPress={isLastPage ? finishGuide : showNextPage}
        />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: metrics.gutter,
    paddingTop: 8,
  },
  skip: {
    justifyContent: 'center',
    minHeight: metrics.touchTarget,
    paddingHorizontal: metrics.gutter,
  },
  page: {gap: metrics.gap, paddingHorizontal: metrics.gutter},
  footer: {gap: metrics.gutter, padding: metrics.gutter},
  dots: {flexDirection: 'row', gap: 8, justifyContent: 'center'},
  dot: {backgroundColor: colors.control, borderRadius: 4, height: 8, width: 8},
  currentDot: {backgroundColor: colors.accent, width: 24},
});
