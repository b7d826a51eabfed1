import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitLeadSentence } from '../../domain/leadSentence';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';

/** Sets the first sentence of `text` apart, so that the page can be skimmed. */
export function LeadParagraph({ text }: { text: string }): ReactNode {
  const [leadSentence, remainder] = splitLeadSentence(text);
  return (
    <View style={styles.paragraph}>
      <AppText variant="bodySemibold">{leadSentence}</AppText>
      <AppText tone="secondary">{remainder}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { gap: SPACING.sm },
});
