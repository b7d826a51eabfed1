import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { EditorRequest } from '../domain/editorDraft';

interface Options {
  /** The record or unsaved draft to open. Absent for a new record. */
  recordId?: string | undefined;
  /** Set by an entry point that preselects something: it never resumes a draft. */
  startsNewRecord?: boolean;
}

/** Returns the request that an editor loads, and `reopenEditor` for after a discard. */
export function useEditorRequest({
  recordId,
  startsNewRecord = false,
}: Options): [EditorRequest, () => void] {
  function createRequest(resumesLatestDraft: boolean): EditorRequest {
    return {
      requestId: randomUUID(),
      recordId: recordId ?? randomUUID(),
      resumesLatestDraft,
    };
  }

  const [request, setRequest] = useState(() =>
    createRequest(recordId === undefined && !startsNewRecord)
  );
  return [request, () => setRequest(createRequest(false))];
}
