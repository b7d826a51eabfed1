import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AccentName } from '../../theme/colors';
import { layoutStyles, RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';

interface Props {
  questions: readonly string[];
  accent: AccentName;
}

export function QuestionList({ questions, accent }: Props): ReactNode {
  const backgroundColor = useTheme().accents[accent].fill;
  return (
    <View style={styles.list}>
      {questions.map(question => (
        <View key={question} style={styles.row}>
          <View style={[styles.bar, { backgroundColor }]} />
          <AppText variant="quoteSmall" style={layoutStyles.fill}>
            {question}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg, marginBottom: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  bar: { width: 3, borderRadius: RADII.pill },
});
