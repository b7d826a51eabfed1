import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';

interface Props {
  title: string;
  /** Short text at the trailing edge of the title. */
  note?: string;
  children: ReactNode;
}

export function PageSection({ title, note, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <View style={layoutStyles.spacedRow}>
        <AppText
          role="heading"
          variant="subheading"
          style={layoutStyles.shrink}
        >
          {title}
        </AppText>
        {note !== undefined && (
          <AppText variant="label" tone="secondary">
            {note}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.md },
});
