import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Session } from '../../domain/path';
import { listAnsweredPrompts } from '../../domain/sessionAnswers';
import type { SessionCompletion } from '../../domain/sessionRecords';
import { useDateLabels } from '../../hooks/useDateLabels';
import { layoutStyles, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

interface Props {
  session: Session;
  completion: SessionCompletion;
}

/** The date of one completion, and each answer under its question. */
export function CompletionCard({ session, completion }: Props): ReactNode {
  const { t } = useTranslation('paths');
  const { colors } = useTheme();
  const { formatDateAndTime } = useDateLabels();
  const prompts = listAnsweredPrompts(session, completion.answers);
  return (
    <Card style={styles.card}>
      <View style={styles.date}>
        <Icon name="checkmark-circle" tone="green" />
        <AppText
          role="heading"
          variant="bodySemibold"
          style={layoutStyles.fill}
        >
          {formatDateAndTime(completion.localDate, completion.completedAt)}
        </AppText>
      </View>
      {prompts.map(({ stepId, question, answer }) => (
        <View
          key={stepId}
          style={[styles.prompt, { borderColor: colors.border }]}
        >
          <AppText variant="label" tone="secondary">
            {question}
          </AppText>
          <AppText variant="quoteSmall" selectable>
            {answer}
          </AppText>
        </View>
      ))}
      {prompts.length === 0 && (
        <AppText tone="secondary">{t('answers.none')}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  date: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  prompt: { gap: SPACING.xs, paddingTop: SPACING.md, borderTopWidth: 1 },
});
