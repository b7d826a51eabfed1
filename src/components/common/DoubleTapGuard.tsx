import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';

const DOUBLE_TAP_TIMEOUT_MS = 300;

interface Props {
  /** Changes when the buttons take on another action. */
  actionKey: string;
  children: ReactNode;
}

/**
 * Ignores touches briefly after mounting and after `actionKey` changes. The second
 * tap of a double tap would otherwise press the button that replaced the first.
 */
export function DoubleTapGuard({ actionKey, children }: Props): ReactNode {
  const [enabledKey, setEnabledKey] = useState<string | null>(null);

  useEffect(() => {
    const timeout = setTimeout(
      () => setEnabledKey(actionKey),
      DOUBLE_TAP_TIMEOUT_MS
    );
    return () => clearTimeout(timeout);
  }, [actionKey]);

  return (
    <View
      // Fabric would flatten the view when pointerEvents changes, and reinsert its buttons.
      collapsable={false}
      style={[styles.buttons, enabledKey !== actionKey && styles.disabled]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  disabled: { pointerEvents: 'none' },
});
