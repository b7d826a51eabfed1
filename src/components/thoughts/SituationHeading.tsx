import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ThoughtRecord } from '../../domain/thoughtRecord';
import { useDateLabels } from '../../hooks/useDateLabels';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';

// A longer situation is a paragraph, which reads badly in the heading font.
const MAX_HEADING_LENGTH = 140;

export function SituationHeading({
  record,
}: {
  record: ThoughtRecord;
}): ReactNode {
  const { status, situation, localDate, createdAt } = record;
  const { t } = useTranslation('thoughts');
  const { formatDateAndTime, localiseTimestamp } = useDateLabels();
  const date = formatDateAndTime(
    localDate ?? localiseTimestamp(createdAt).date,
    createdAt
  );
  return (
    <View style={styles.heading}>
      <AppText variant="overline" tone="secondary">
        {status === 'draft' ? t('detail.draftDate', { date }) : date}
      </AppText>
      <AppText
        role="heading"
        variant={situation.length > MAX_HEADING_LENGTH ? 'reading' : 'heading'}
      >
        {situation}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
});
