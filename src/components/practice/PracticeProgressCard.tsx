import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PracticeProgress } from '../../domain/practiceHistory';
import { layoutStyles } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

export function PracticeProgressCard({
  progress: { itemCount, masteredCount, missedCount },
}: {
  progress: PracticeProgress;
}): ReactNode {
  const { t } = useTranslation('practice');
  return (
    <Card>
      <AppText variant="overline" tone="blue">
        {t('progress.overline')}
      </AppText>
      <AppText variant="bodySemibold">
        {masteredCount + missedCount === 0
          ? t('progress.notStarted', { total: itemCount })
          : t('progress.mastered', { masteredCount, total: itemCount })}
      </AppText>
      <View style={layoutStyles.row}>
        <ProgressBar fraction={masteredCount / itemCount} accent="blue" />
      </View>
      {missedCount > 0 && (
        <AppText variant="label" tone="secondary">
          {t('progress.missed', { count: missedCount })}
        </AppText>
      )}
    </Card>
  );
}
