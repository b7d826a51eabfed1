import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { ASSESSMENT_ITEMS } from '../../content/assessment';
import type { AssessmentForm, AssessmentItem } from '../../domain/assessment';
import {
  clampItemIndex,
  EMPTY_ASSESSMENT_FORM,
} from '../../domain/assessmentForm';
import { useAction, type Action } from '../../hooks/useAction';
import { useEditorDraft } from '../../hooks/useEditorDraft';
import { useHaptics } from '../../hooks/useHaptics';
import { useSaveAssessmentResultMutation } from '../../store/assessmentApi';

export interface AssessmentEditorOptions {
  recordId: string;
  draftForm: AssessmentForm | null;
  onDiscarded: () => void;
  onSaved: (resultId: string) => void;
}

interface AssessmentEditorState {
  item: AssessmentItem;
  itemIndex: number;
  rating: number | undefined;
  /** Whether a draft was resumed at this item. */
  isResumedItem: boolean;
  save: Action;
  rateItem(rating: number): void;
  showPreviousItem(): void;
  discardDraft(): Promise<void>;
}

// Long enough to see the choice, and for both taps of a double tap to rate one item.
const ADVANCE_DELAY_MS = 350;

function getItem(itemIndex: number): AssessmentItem {
  const item = ASSESSMENT_ITEMS[itemIndex];
  if (!item) throw new Error(`No assessment item has index ${itemIndex}`);
  return item;
}

export function useAssessmentEditor({
  recordId,
  draftForm,
  onDiscarded,
  onSaved,
}: AssessmentEditorOptions): AssessmentEditorState {
  const playHaptic = useHaptics();
  const [saveResult] = useSaveAssessmentResultMutation();
  const draft = useEditorDraft('assessment', recordId, EMPTY_ASSESSMENT_FORM);
  const initialForm = clampItemIndex(
    ASSESSMENT_ITEMS,
    draftForm ?? EMPTY_ASSESSMENT_FORM
  );
  const [form, setForm] = useState(initialForm);
  const setFormAfterDelay = useDebouncedCallback(setForm, ADVANCE_DELAY_MS);
  const { itemIndex } = form;
  const item = getItem(itemIndex);

  function writeDraft(nextForm: AssessmentForm): void {
    draft.scheduleWrite(nextForm);
    void draft.flushWrite();
  }

  const save = useAction(async () => {
    await draft.finishEditing(() => saveResult({ recordId, form }).unwrap());
    playHaptic('success');
    onSaved(recordId);
  });

  return {
    item,
    itemIndex,
    rating: form.answers[item.id],
    isResumedItem: draftForm !== null && itemIndex === initialForm.itemIndex,
    save,
    rateItem(rating) {
      const answers = { ...form.answers, [item.id]: rating };
      const nextForm = clampItemIndex(ASSESSMENT_ITEMS, {
        itemIndex: itemIndex + 1,
        answers,
      });
      setForm({ itemIndex, answers });
      setFormAfterDelay(nextForm);
      writeDraft(nextForm);
    },
    showPreviousItem() {
      const previousForm = { ...form, itemIndex: itemIndex - 1 };
      setFormAfterDelay.cancel();
      setForm(previousForm);
      writeDraft(previousForm);
    },
    async discardDraft() {
      await draft.discardDraft();
      onDiscarded();
    },
  };
}
