import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';

interface Props {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function SettingsSection({
  title,
  footnote,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" tone="secondary">
        {title}
      </AppText>
      {children}
      {footnote !== undefined && (
        <AppText variant="label" tone="secondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
  footnote: { paddingHorizontal: SPACING.xs },
});
