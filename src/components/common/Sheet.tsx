import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetChrome';
import { AdjustSheetCountContext, IsInSheetContext } from './sheetContexts';

interface Props {
  title: string;
  /** Shown before the title. */
  leading?: ReactNode;
  /** Must unmount the sheet. Called on Close, Back, a drag, a backdrop tap or navigation. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet(props: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const adjustSheetCount = use(AdjustSheetCountContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const closeSheet = useEffectEvent(props.onClose);
  useAndroidBack(props.onClose);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    adjustSheetCount(1);
    return () => {
      // Unlike the close that follows an unmount, no keyboard event interrupts this one.
      modal?.dismiss();
      adjustSheetCount(-1);
      Keyboard.dismiss();
    };
  }, [adjustSheetCount]);

  useEffect(() => {
    if (!isFocused) closeSheet();
  }, [isFocused]);

  function handleDismiss(): void {
    // An unmounted modal reports the end of its closing animation too.
    if (modalRef.current) props.onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top + SPACING.sm}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <SheetContent {...props} />
    </BottomSheetModal>
  );
}

function SheetContent({ title, leading, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View
        testID="sheet"
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          layoutStyles.column,
          styles.content,
          { paddingBottom: bottom + SPACING.lg },
        ]}
      >
        <View style={layoutStyles.row}>
          {leading}
          <AppText role="heading" variant="heading" style={layoutStyles.fill}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </View>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.xs },
});
