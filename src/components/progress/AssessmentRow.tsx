import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPath } from '../../content/paths';
import type { AssessmentResult } from '../../domain/assessment';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useIsCompact } from '../../hooks/useIsCompact';
import { ListRow } from '../common/ListRow';
import { ScoreThumbnail } from './ScoreThumbnail';

interface Props {
  result: AssessmentResult;
  onOpen: (resultId: string) => void;
}

export function AssessmentRow({ result, onOpen }: Props): ReactNode {
  const { t } = useTranslation('progress');
  const { formatRelativeDate, localiseTimestamp } = useDateLabels();
  const isCompact = useIsCompact();
  const path = getPath(result.recommendedPathId).shortTitle;
  return (
    <ListRow
      title={formatRelativeDate(localiseTimestamp(result.takenAt).date)}
      subtitle={t('assessments.recommended', { path })}
      leading={!isCompact && <ScoreThumbnail scores={result.facetScores} />}
      onPress={() => onOpen(result.id)}
    />
  );
}
