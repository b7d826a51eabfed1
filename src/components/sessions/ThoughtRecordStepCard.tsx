import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ThoughtRecord } from '../../domain/thoughtRecord';
import { layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';

interface Props {
  /** `null` until the step's record is saved. */
  record: ThoughtRecord | null;
  onOpenEditor: () => void;
}

export function ThoughtRecordStepCard({
  record,
  onOpenEditor,
}: Props): ReactNode {
  const { t } = useTranslation(['paths', 'common']);
  const accent = record ? 'green' : 'violet';
  return (
    <Card glowAccent={accent} style={styles.card}>
      <View style={layoutStyles.row}>
        <IconTile icon={record ? 'checkmark' : 'bulb'} accent={accent} />
        <AppText variant="subheading" style={layoutStyles.fill}>
          {record
            ? t(`thoughtRecord.saved.${record.status}`)
            : t('thoughtRecord.title')}
        </AppText>
      </View>
      {record?.balancedThought ? (
        <AppText variant="quote" numberOfLines={4}>
          {t('common:quoted', { text: record.balancedThought })}
        </AppText>
      ) : null}
      <AppText tone="secondary">
        {t(record ? 'thoughtRecord.savedMessage' : 'thoughtRecord.message')}
      </AppText>
      <Button
        label={t(record ? 'thoughtRecord.edit' : 'thoughtRecord.start')}
        variant="secondary"
        isSmall
        onPress={onOpenEditor}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
