import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
import { InlineError } from '../common/InlineError';

/** The failed write of the setting above it. */
export function SettingError({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <InlineError message={t('changeFailed')} onRetry={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.md },
});
