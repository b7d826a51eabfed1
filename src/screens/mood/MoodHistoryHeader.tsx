import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { InlineError } from '../../components/common/InlineError';
import { MoodEntryCard } from '../../components/mood/MoodEntryCard';
import { createExcerpt } from '../../domain/excerpt';
import { listFormTags } from '../../domain/moodEntry';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useListMoodDraftsQuery } from '../../store/moodApi';
import { SPACING } from '../../theme/layout';
import type { CheckInParams } from './MoodCheckInSheet';

interface Props {
  hasEntries: boolean;
  onOpen: (params: CheckInParams) => void;
}

/** The history's heading and its unsaved drafts. An autosave re-renders only this. */
export function MoodHistoryHeader({ hasEntries, onOpen }: Props): ReactNode {
  const { t } = useTranslation(['mood', 'common']);
  const { localiseTimestamp } = useDateLabels();
  const { data: drafts = [], isError, refetch } = useListMoodDraftsQuery();

  if (isError) {
    return (
      <InlineError message={t('common:readFailed.inline')} onRetry={refetch} />
    );
  }
  if (!hasEntries && drafts.length === 0) return null;
  return (
    <>
      <AppText role="heading" variant="subheading" style={styles.heading}>
        {t('history.title')}
      </AppText>
      {drafts.map(({ recordId, form, updatedAt }) => (
        <MoodEntryCard
          key={recordId}
          entry={{
            id: recordId,
            mood: form.mood,
            tags: listFormTags(form),
            excerpt: createExcerpt(form.note),
            at: updatedAt,
            localDate: localiseTimestamp(updatedAt).date,
          }}
          isUnsaved
          onOpen={onOpen}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm },
});
