import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Emotion } from '../../domain/thoughtRecord';
import type { ThoughtListItem } from '../../domain/thoughtRecordListItem';
import { AppText } from '../common/AppText';

interface Props {
  status: ThoughtListItem['status'];
  emotion: Emotion | null;
}

/** The last line of a list item: what is left to do, or how `emotion` changed. */
export function RecordStatus({ status, emotion }: Props): ReactNode {
  const { t } = useTranslation(['thoughts', 'common']);

  if (status === 'unsaved') {
    return (
      <AppText variant="label" tone="violet">
        {t('common:editorDraft.unsaved')}
      </AppText>
    );
  }
  if (status === 'draft' || !emotion) {
    return (
      <AppText variant="label" tone="gold">
        {t('list.draft')}
      </AppText>
    );
  }

  const { name, before, after } = emotion;
  const hasDecreased = after !== null && after < before;
  return (
    <AppText variant="label" tone={hasDecreased ? 'green' : 'secondary'}>
      {name}{' '}
      {after === null ? before : t('intensity.change', { before, after })}
    </AppText>
  );
}
