import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type FocusEvent } from 'react-native';

import { layoutStyles } from '../../theme/layout';

interface Props {
  /** Hides `children` from sight, touch and screen readers. */
  isHidden: boolean;
  /** Also keeps keyboard focus out of `children`. */
  isFocusBlocked: boolean;
  children: ReactNode;
}

/** Hides `children` without unmounting them, so that typed text survives the lock. */
export function PrivateContent({
  isHidden,
  isFocusBlocked,
  children,
}: Props): ReactNode {
  function handleFocus(event: FocusEvent): void {
    if (isFocusBlocked) event.target.blur();
  }

  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      onFocus={handleFocus}
      style={[
        layoutStyles.fill,
        isHidden && styles.hidden,
        isFocusBlocked && styles.focusBlocked,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
  // On Android a hardware keyboard can press a transparent button. On iOS it cannot,
  // and `none` would destroy the native views.
  focusBlocked: { display: Platform.OS === 'android' ? 'none' : 'flex' },
});
