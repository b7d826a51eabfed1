import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebouncedCallback } from 'use-debounce';

import { layoutStyles, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './sheetContexts';

// The sheet locks its scroll view until a resize animation has ended.
const RESIZE_DEBOUNCE_MS = 100;

export interface SheetProps {
  title: string;
  /** Shown before the title. */
  leading?: ReactNode;
  /** Stays in view, above the keyboard, while `children` scroll. */
  footer?: ReactNode;
  /** Must unmount the sheet. Called on Close, Back, a drag, a backdrop tap or navigation. */
  onClose: () => void;
  /** Text fields go last: the sheet scrolls to its end when the keyboard opens. */
  children: ReactNode;
}

export function SheetContent({
  title,
  leading,
  footer,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = SPACING.lg + (isKeyboardVisible ? 0 : bottom);

  const revealFields = useDebouncedCallback(() => {
    if (isKeyboardVisible) scrollViewRef.current?.scrollToEnd();
  }, RESIZE_DEBOUNCE_MS);

  return (
    <IsInSheetContext value>
      <View
        testID="sheet"
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        onLayout={revealFields}
        style={layoutStyles.fill}
      >
        <BottomSheetScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={revealFields}
        >
          <View
            style={[
              layoutStyles.column,
              styles.content,
              { paddingBottom: footer ? footerHeight : paddingBottom },
            ]}
          >
            <View style={layoutStyles.row}>
              {leading}
              <AppText
                role="heading"
                variant="heading"
                style={layoutStyles.fill}
              >
                {title}
              </AppText>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
        {footer && (
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footerBar,
              { paddingBottom, backgroundColor: colors.card },
            ]}
          >
            <View style={[layoutStyles.column, styles.footer]}>{footer}</View>
          </View>
        )}
      </View>
    </IsInSheetContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.xs },
  // The sheet takes the height of its scroll content, so the footer overlays that content's padding.
  footerBar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md },
});
