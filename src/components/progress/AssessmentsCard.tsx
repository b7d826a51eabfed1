import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AssessmentResult } from '../../domain/assessment';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { InsightCard } from '../common/InsightCard';
import { AssessmentRow } from './AssessmentRow';
import { CardEmptyState } from './CardEmptyState';

const VISIBLE_RESULT_COUNT = 3;

interface Props {
  /** Newest first. */
  results: readonly AssessmentResult[];
  onOpenResult: (resultId: string) => void;
  onShowAll: () => void;
  onTake: () => void;
}

export function AssessmentsCard({
  results,
  onOpenResult,
  onShowAll,
  onTake,
}: Props): ReactNode {
  const { t } = useTranslation('progress');

  if (results.length === 0) {
    return (
      <InsightCard title={t('assessments.title')}>
        <CardEmptyState
          icon="compass"
          accent="violet"
          message={t('assessments.empty')}
          actionLabel={t('assessments.take')}
          onAction={onTake}
        />
      </InsightCard>
    );
  }

  return (
    <InsightCard title={t('assessments.title')}>
      <View>
        {results.slice(0, VISIBLE_RESULT_COUNT).map(result => (
          <AssessmentRow
            key={result.id}
            result={result}
            onOpen={onOpenResult}
          />
        ))}
      </View>
      <ButtonRow>
        {results.length > VISIBLE_RESULT_COUNT && (
          <Button
            label={t('assessments.showAll', { count: results.length })}
            variant="secondary"
            isSmall
            onPress={onShowAll}
          />
        )}
        <Button
          label={t('assessments.retake')}
          variant="secondary"
          icon="refresh"
          isSmall
          onPress={onTake}
        />
      </ButtonRow>
    </InsightCard>
  );
}
