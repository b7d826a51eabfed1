import { use, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { layoutStyles, SPACING } from '../../theme/layout';
import { FooterHeightContext } from './ScreenFrame';

type Props = ComponentProps<typeof KeyboardAwareScrollView> & {
  /** Omits the content column, for a screen that starts with full-width artwork. */
  isFullBleed?: boolean;
};

/** The scrolling body of a screen. It keeps the caret above the keyboard and the footer. */
export function ScreenScrollView({
  isFullBleed = false,
  contentContainerStyle,
  ...scrollProps
}: Props): ReactNode {
  const footerHeight = use(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      // Lets a hardware keyboard scroll a page that has no controls.
      tabIndex={0}
      bottomOffset={footerHeight + SPACING.xxl}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        !isFullBleed && [layoutStyles.column, styles.spaced],
        contentContainerStyle,
      ]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.screen },
  spaced: { gap: SPACING.md },
});
