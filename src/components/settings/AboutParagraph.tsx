import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';

interface Props {
  text: { title: string; body: string };
  leading?: ReactNode;
}

export function AboutParagraph({ text, leading }: Props): ReactNode {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.paragraph, !isCompact && styles.row]}>
      {leading}
      <View style={[styles.text, !isCompact && layoutStyles.fill]}>
        <AppText variant="bodySemibold">{text.title}</AppText>
        <AppText variant="label" tone="secondary">
          {text.body}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: {
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  row: { flexDirection: 'row' },
  text: { gap: SPACING.xs },
});
