import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layoutStyles } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

interface Props {
  /** The number of records that have the distortion. */
  usedCount: number;
  recordCount: number;
  hasBalancedThoughts: boolean;
}

export function UsageCard({
  usedCount,
  recordCount,
  hasBalancedThoughts,
}: Props): ReactNode {
  const { t } = useTranslation('distortions');

  function describeUsage(): string {
    if (usedCount === 0) return t('usage.notUsed');
    if (recordCount === 1) return t('usage.onlyRecord');
    return t('usage.share', { usedCount, recordCount });
  }

  return (
    <Card>
      <AppText variant="overline" tone="green">
        {t('usage.overline')}
      </AppText>
      <AppText variant="bodySemibold">{describeUsage()}</AppText>
      {usedCount > 0 && (
        <View style={layoutStyles.row}>
          <ProgressBar fraction={usedCount / recordCount} accent="green" />
        </View>
      )}
      {!hasBalancedThoughts && (
        <AppText variant="label" tone="secondary">
          {t('usage.hint')}
        </AppText>
      )}
    </Card>
  );
}
