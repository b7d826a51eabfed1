import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import {
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { SPACING } from '../../theme/layout';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetChrome';
import { SheetContent, type SheetProps } from './SheetContent';
import { AdjustSheetCountContext } from './sheetContexts';

/** A bottom sheet that is open while it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  // The library does not remeasure its container when topInset changes.
  const [topInset] = useState(useSafeAreaInsets().top);
  const { height: windowHeight } = useWindowDimensions();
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
      keyboardBlurBehavior="restore"
      topInset={topInset}
      // Keeps the position above 0, a value that the library ignores after a window resize.
      maxDynamicContentSize={windowHeight - topInset - SPACING.sm}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <SheetContent {...props} />
    </BottomSheetModal>
  );
}
