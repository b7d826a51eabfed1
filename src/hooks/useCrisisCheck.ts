import { useEffect, useId, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { countCrisisMatches } from '../content/crisisMatcher';
import { crisisTermsRemoved, crisisTermTyped } from '../store/crisisCardSlice';
import { useAppDispatch } from '../store/hooks';

const DEBOUNCE_MS = 500;

/**
 * Raises the crisis card when `text` gains a match, so a dismissed card returns
 * only for a new one. Text that is unchecked at unmount is checked then.
 */
export function useCrisisCheck(text: string): void {
  const dispatch = useAppDispatch();
  const fieldId = useId();
  const previousMatchCount = useRef(0);

  const checkText = useDebouncedCallback((latestText: string) => {
    const matchCount = countCrisisMatches(latestText);
    if (matchCount > previousMatchCount.current) {
      dispatch(crisisTermTyped(fieldId));
    } else if (matchCount === 0 && previousMatchCount.current > 0) {
      dispatch(crisisTermsRemoved(fieldId));
    }
    previousMatchCount.current = matchCount;
  }, DEBOUNCE_MS);

  useEffect(() => void checkText(text), [checkText, text]);
  useEffect(() => () => void checkText.flush(), [checkText]);
}
