import type { ReactNode } from 'react';

import { PendingScreen } from '../../components/common/PendingScreen';
import { useEditorRequest } from '../../hooks/useEditorRequest';
import type { StackScreenProps } from '../../navigation/routes';
import { useLoadAssessmentDraftQuery } from '../../store/assessmentApi';
import { AssessmentEditor } from './AssessmentEditor';

export function AssessmentScreen({
  navigation,
}: StackScreenProps<'Assessment'>): ReactNode {
  const [request, reopenEditor] = useEditorRequest({});
  const query = useLoadAssessmentDraftQuery(request);
  const draft = query.currentData;

  if (draft === undefined) {
    return <PendingScreen query={query} />;
  }
  return (
    <AssessmentEditor
      key={request.requestId}
      recordId={draft?.recordId ?? request.recordId}
      draftForm={draft?.form ?? null}
      onDiscarded={reopenEditor}
      onSaved={resultId => navigation.replace('Results', { resultId })}
    />
  );
}
