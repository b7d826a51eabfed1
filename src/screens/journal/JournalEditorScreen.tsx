import type { ReactNode } from 'react';

import { PendingScreen } from '../../components/common/PendingScreen';
import { getDailyJournalPrompt } from '../../content/journalPromptCatalogue';
import { useEditorRequest } from '../../hooks/useEditorRequest';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../../navigation/routes';
import { useLoadJournalEditorQuery } from '../../store/journalApi';
import { JournalEditor } from './JournalEditor';

export function JournalEditorScreen({
  navigation,
  route: { params },
}: StackScreenProps<'JournalEditor'>): ReactNode {
  const dailyPrompt = getDailyJournalPrompt(useToday());
  const [request, reopenEditor] = useEditorRequest({
    recordId: params?.recordId,
    startsNewRecord: params?.prompt !== undefined,
  });
  const query = useLoadJournalEditorQuery(request);

  if (!query.currentData) {
    return <PendingScreen query={query} dismissIcon="close" />;
  }
  return (
    <JournalEditor
      key={request.requestId}
      editorState={query.currentData}
      initialPrompt={params?.prompt ?? dailyPrompt}
      onDiscarded={reopenEditor}
      onFinished={navigation.goBack}
    />
  );
}
