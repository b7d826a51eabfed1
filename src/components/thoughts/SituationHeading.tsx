import type { ReactNode } from 'react';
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
  const { situation, localDate, createdAt } = record;
  const { formatDateAndTime, localiseTimestamp } = useDateLabels();
  const date = formatDateAndTime(
    localDate ?? localiseTimestamp(createdAt).date,
    createdAt
  );
  return (
    <View style={styles.heading}>
      <AppText variant="overline" tone="secondary">
        {date}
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
