import { createContext } from 'react';

/** True for the content of a `Sheet`. */
export const IsInSheetContext = createContext(false);

/** True while any `Sheet` is open. */
export const IsSheetOpenContext = createContext(false);

/** Adds its argument to the number of open sheets. */
export const AdjustSheetCountContext = createContext<(change: number) => void>(
  () => undefined
);
