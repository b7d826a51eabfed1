import type { ReactNode } from 'react';

import { PendingScreen } from '../../components/common/PendingScreen';
import type { ThoughtRecord } from '../../domain/thoughtRecord';
import { useEditorRequest } from '../../hooks/useEditorRequest';
import type { StackScreenProps } from '../../navigation/routes';
import { useLoadThoughtRecordEditorQuery } from '../../store/thoughtRecordsApi';
import { ThoughtRecordEditor } from './ThoughtRecordEditor';

export function ThoughtRecordEditorScreen({
  navigation,
  route,
}: StackScreenProps<'ThoughtRecordEditor'>): ReactNode {
  const { recordId, distortionId, isSessionStep = false } = route.params ?? {};
  const [request, reopenEditor] = useEditorRequest({
    recordId,
    startsNewRecord: isSessionStep || distortionId !== undefined,
  });
  const query = useLoadThoughtRecordEditorQuery(request);

  function isOpenedFromDetail(): boolean {
    return navigation.getState().routes.at(-2)?.name === 'ThoughtRecordDetail';
  }

  function handleSaved(record: ThoughtRecord): void {
    if (isSessionStep || record.status === 'draft' || isOpenedFromDetail()) {
      navigation.goBack();
    } else {
      navigation.replace('ThoughtRecordDetail', { recordId: record.id });
    }
  }

  if (!query.currentData) {
    return <PendingScreen query={query} dismissIcon="close" />;
  }
  return (
    <ThoughtRecordEditor
      key={request.requestId}
      editorState={query.currentData}
      initialDistortionId={distortionId}
      onSaved={handleSaved}
      onDeleted={navigation.goBack}
      onDiscarded={reopenEditor}
    />
  );
}
