import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { SPACING } from '../../theme/layout';
import { AppText } from './AppText';

interface Props {
  text: { title: string; body: string };
  leading?: ReactNode;
}

/** In a compact layout, the body moves below `leading` and takes the full width. */
export function TitledParagraph({ text, leading }: Props): ReactNode {
  const isCompact = useIsCompact();
  const body = (
    <AppText variant="label" tone="secondary">
      {text.body}
    </AppText>
  );
  return (
    <View style={styles.paragraph}>
      <View style={styles.row}>
        {leading}
        <View style={styles.text}>
          <AppText variant="bodySemibold">{text.title}</AppText>
          {!isCompact && body}
        </View>
      </View>
      {isCompact && body}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, justifyContent: 'center', gap: SPACING.xs },
});
