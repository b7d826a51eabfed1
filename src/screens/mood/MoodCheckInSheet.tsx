import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/common/ErrorState';
import { Sheet } from '../../components/common/Sheet';
import type { Mood } from '../../domain/moodEntry';
import { useEditorRequest } from '../../hooks/useEditorRequest';
import { useLoadMoodEditorQuery } from '../../store/moodApi';
import { MoodEditor } from './MoodEditor';

/** With neither field, the sheet resumes the latest draft of a new check-in. */
export interface CheckInParams {
  /** The check-in or unsaved draft to open. */
  recordId?: string;
  /** Starts a new check-in with this mood selected. */
  mood?: Mood;
}

interface Props {
  params: CheckInParams;
  onClose: () => void;
}

/** Opens once its record has loaded, so that the sheet rises at its final height. */
export function MoodCheckInSheet({ params, onClose }: Props): ReactNode {
  const { t } = useTranslation('mood');
  const [request, reopenEditor] = useEditorRequest({
    recordId: params.recordId,
    startsNewRecord: params.mood !== undefined,
  });
  const query = useLoadMoodEditorQuery(request);

  if (query.isError) {
    return (
      <Sheet title={t('question')} onClose={onClose}>
        <ErrorState onRetry={query.refetch} />
      </Sheet>
    );
  }
  if (!query.currentData) return null;
  return (
    <MoodEditor
      key={request.requestId}
      editorState={query.currentData}
      initialMood={params.mood ?? null}
      onDiscarded={reopenEditor}
      onClose={onClose}
    />
  );
}
