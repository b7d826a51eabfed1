import { findFirstMatchIndex } from './search';

const EXCERPT_LENGTH = 200;

// Short enough that the match is within a two-line excerpt on a 320-point screen.
const LEADING_CONTEXT_LENGTH = 24;

const SPLIT_SURROGATE = /^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g;

function findExcerptStart(text: string, words: readonly string[]): number {
  const matchStart = findFirstMatchIndex(text, words) ?? 0;
  if (matchStart <= LEADING_CONTEXT_LENGTH) return 0;
  const contextStart = matchStart - LEADING_CONTEXT_LENGTH;
  const whitespaceIndex = text.slice(contextStart, matchStart).search(/\s/);
  return contextStart + whitespaceIndex + 1;
}

/** Returns a one-line passage of `text` at its first match of `words`, or at its start. */
export function createExcerpt(
  text: string,
  words: readonly string[] = []
): string {
  const start = findExcerptStart(text, words);
  const end = start + EXCERPT_LENGTH;
  const passage = text
    .slice(start, end)
    .replace(SPLIT_SURROGATE, '')
    .replace(/\s+/g, ' ')
    .trim();
  return `${start > 0 ? '…' : ''}${passage}${end < text.length ? '…' : ''}`;
}
