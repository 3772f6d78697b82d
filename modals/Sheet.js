import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useCallback, useEffect, useRef} from 'react';
import {BackHandler, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import colors from '../assets/constants/colors';
import {metrics} from '../assets/styles/theme';
import AppText from '../components/AppText';

/**
 * A bottom sheet that is open while it is mounted. With `isLocked`, a swipe or
 * a tap outside does not close it, which protects typed text and running work.
 */
export default function Sheet({title, isLocked = false, onClose, children}) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);

  useEffect(() => {
    modalRef.current.present();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);

  const renderBackdrop = useCallback(
    backdropProps => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.7}
        pressBehavior={isLocked ? 'none' : 'close'}
      />
    ),
    [isLocked],
  );

  // An unmounted sheet reports its dismissal after its closing animation,
  // when `onClose` would close the sheet that replaced it.
  function handleDismiss() {
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + metrics.gutter}
      enablePanDownToClose={!isLocked}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          {paddingBottom: insets.bottom + metrics.gutter},
        ]}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {backgroundColor: colors.background},
  handle: {backgroundColor: colors.secondaryText},
  content: {gap: metrics.gap, paddingHorizontal: metrics.gutter},
});
