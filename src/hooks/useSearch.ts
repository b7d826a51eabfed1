import { useState } from 'react';

import { parseSearchWords } from '../domain/search';

interface Search {
  /** The normalised words of the query. */
  words: string[];
  /** Changes when the query is cleared. Use it as the search field's `key`. */
  fieldKey: number;
  setQuery(query: string): void;
  clearQuery(): void;
}

/** The search state of a list. The field owns its text, so a keystroke re-renders only the field. */
export function useSearch(): Search {
  const [words, setWords] = useState<string[]>([]);
  const [fieldKey, setFieldKey] = useState(0);
  return {
    words,
    fieldKey,
    setQuery: query => setWords(parseSearchWords(query)),
    clearQuery() {
      setWords([]);
      setFieldKey(key => key + 1);
    },
  };
}
