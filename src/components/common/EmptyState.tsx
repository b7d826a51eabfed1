import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { Button } from './Button';

interface Props {
  illustration: ReactNode;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  onAction,
}: Props): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.container, !isShortScreen && styles.padded]}>
      <View aria-hidden style={styles.illustration}>
        {illustration}
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText tone="secondary" isCentered style={styles.message}>
        {message}
      </AppText>
      <Button label={actionLabel} onPress={onAction} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  padded: { paddingVertical: SPACING.xl },
  illustration: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginBottom: SPACING.lg,
  },
  message: { maxWidth: 300 },
  action: { marginTop: SPACING.md, maxWidth: '100%' },
});
