import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isBlank } from '../../domain/text';
import type { ThoughtRecord } from '../../domain/thoughtRecord';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

const FIELD_NAMES = ['evidenceFor', 'evidenceAgainst'] as const;

export function EvidenceCard({ record }: { record: ThoughtRecord }): ReactNode {
  const { t } = useTranslation('thoughts');
  const filledNames = FIELD_NAMES.filter(name => !isBlank(record[name]));
  if (filledNames.length === 0) return null;
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subheading">
        {t('detail.evidence')}
      </AppText>
      {filledNames.map(name => (
        <View key={name} style={styles.field}>
          <AppText variant="overline" tone="secondary">
            {t(`detail.${name}`)}
          </AppText>
          <AppText>{record[name]}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  field: { gap: 2 },
});
