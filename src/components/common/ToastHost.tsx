import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { layoutStyles, RADII, SPACING } from '../../theme/layout';
import { ColorSchemeContext, useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { InlineError } from './InlineError';

// Clears the tab bar or one row of footer buttons.
const BOTTOM_OFFSET = 80;

function Notice({ message }: { message: string }): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <ColorSchemeContext value={colorScheme === 'dark' ? 'light' : 'dark'}>
      <Card style={styles.notice}>
        <Icon name="checkmark-circle" tone="green" />
        <AppText variant="labelSemibold" style={layoutStyles.shrink}>
          {message}
        </AppText>
      </Card>
    </ColorSchemeContext>
  );
}

const TOAST_CONFIG: ToastConfig = {
  notice: ({ text1 = '', isVisible }) =>
    isVisible && <Notice message={text1} />,
  retry: ({ text1 = '', isVisible, onPress }) =>
    isVisible && (
      <View style={layoutStyles.column}>
        <InlineError message={text1} onRetry={onPress} />
      </View>
    ),
};

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="notice"
      position="bottom"
      bottomOffset={bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '90%',
    paddingVertical: SPACING.md,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
});
