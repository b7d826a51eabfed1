import { useRef, useState } from 'react';

import type { Session } from '../../domain/path';
import { NEW_RUN, resumeRun, type SessionRun } from '../../domain/sessionRun';
import { useAutosave } from '../../hooks/useAutosave';
import { useAppDispatch } from '../../store/hooks';
import { sessionsApi, useFinishSessionMutation } from '../../store/sessionsApi';

interface SessionRunState {
  /** The run as of the last change of step. Typing does not change it, and so renders nothing. */
  renderedRun: SessionRun;
  /** Returns the run including the text typed on the current step. */
  getLatestRun(): SessionRun;
  setAnswer(stepId: string, answer: string): void;
  /** Stores the draft at once, without the debounce. */
  setStepIndex(stepIndex: number): void;
  /** Deletes the draft and stops autosaving. Reopen the player afterwards. */
  discardRun(): Promise<void>;
  /** Stores the run as a completion. A repeated `completionId` is stored once. */
  finishRun(completionId: string): Promise<void>;
}

const { saveSessionDraft } = sessionsApi.endpoints;

/** Holds a run of `session`, starting from `draft`, and autosaves it. */
export function useSessionRun(
  session: Session,
  draft: SessionRun | null
): SessionRunState {
  const sessionId = session.id;
  const dispatch = useAppDispatch();
  const [finishSession] = useFinishSessionMutation();
  const [renderedRun, setRenderedRun] = useState(() =>
    resumeRun(session, draft)
  );
  const latestRun = useRef(renderedRun);

  function saveDraft(run: SessionRun): Promise<void> {
    // An untracked mutation causes no render and leaves no copy of the text in the store.
    return dispatch(
      saveSessionDraft.initiate({ ...run, sessionId }, { track: false })
    ).unwrap();
  }

  const autosaver = useAutosave(saveDraft);

  function updateRun(run: SessionRun): void {
    latestRun.current = run;
    autosaver.scheduleWrite(run);
  }

  return {
    renderedRun,
    getLatestRun: () => latestRun.current,
    setAnswer(stepId, answer) {
      const { stepIndex, answers } = latestRun.current;
      updateRun({ stepIndex, answers: { ...answers, [stepId]: answer } });
    },
    setStepIndex(stepIndex) {
      updateRun({ ...latestRun.current, stepIndex });
      setRenderedRun(latestRun.current);
      void autosaver.flushWrite();
    },
    discardRun: () => autosaver.finishEditing(() => saveDraft(NEW_RUN)),
    finishRun(completionId) {
      const { answers } = latestRun.current;
      return autosaver.finishEditing(() =>
        finishSession({ id: completionId, sessionId, answers }).unwrap()
      );
    },
  };
}
