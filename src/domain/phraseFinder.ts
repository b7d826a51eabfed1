/** A half-open range of token indexes. */
export interface TokenRange {
  start: number;
  end: number;
}

/** Named groups of phrases. */
export type PhraseLists = Record<string, string[]>;

/** The token between two sentences. No match includes it. */
export const SENTENCE_SEPARATOR = '.';

const GAP = '...';
const MAX_GAP_LENGTH = 4;

function appendValue<Key, Value>(
  valuesByKey: Map<Key, Value[]>,
  key: Key,
  value: Value
): void {
  const values = valuesByKey.get(key);
  if (values) values.push(value);
  else valuesByKey.set(key, [value]);
}

/**
 * Returns `findRanges`, which finds every occurrence of a phrase in `tokens`.
 * The elements of a phrase are separated by spaces:
 *
 * - `sick|fed_up`: alternatives; `_` joins the words of one alternative.
 * - `@drugs`: any phrase of `lists.drugs`.
 * - `own?`: an optional element, which cannot be the first.
 * - `...`: a gap of up to `MAX_GAP_LENGTH` tokens between two elements.
 */
export function createPhraseFinder(
  tokens: readonly string[],
  lists: PhraseLists
): (phrase: string) => TokenRange[] {
  // Many phrases share a list or an element, so each pattern is searched once.
  const rangesByPattern = new Map<string, TokenRange[]>();
  const endsByElement = new Map<string, Map<number, number[]>>();

  tokens.forEach((token, start) =>
    appendValue(rangesByPattern, token, { start, end: start + 1 })
  );

  function findRanges(pattern: string): TokenRange[] {
    const ranges = rangesByPattern.get(pattern) ?? searchPattern(pattern);
    rangesByPattern.set(pattern, ranges);
    return ranges;
  }

  function searchPattern(pattern: string): TokenRange[] {
    if (pattern.includes(' ')) return searchSequence(pattern.split(' '));
    if (pattern.includes('|')) return pattern.split('|').flatMap(findRanges);
    if (pattern.includes('_')) return searchSequence(pattern.split('_'));
    if (!pattern.startsWith('@')) return [];
    const phrases = lists[pattern.slice(1)];
    if (!phrases) throw new Error(`Unknown list "${pattern}"`);
    return phrases.flatMap(findRanges);
  }

  function searchSequence([first = '', ...elements]: string[]): TokenRange[] {
    return elements.reduce(extendRanges, findRanges(first));
  }

  /** Extends each of `ranges` over every occurrence of `element` that follows it. */
  function extendRanges(ranges: TokenRange[], element: string): TokenRange[] {
    if (ranges.length === 0) return ranges;
    if (element === GAP) return ranges.flatMap(extendOverGap);
    if (element.endsWith('?')) {
      return ranges.concat(extendRanges(ranges, element.slice(0, -1)));
    }
    const endsByStart = getEndsByStart(element);
    const extendedRanges: TokenRange[] = [];
    for (const { start, end } of ranges) {
      const nextEnds = endsByStart.get(end);
      if (!nextEnds) continue;
      for (const nextEnd of nextEnds)
        extendedRanges.push({ start, end: nextEnd });
    }
    return extendedRanges;
  }

  function getEndsByStart(element: string): Map<number, number[]> {
    const cachedEnds = endsByElement.get(element);
    if (cachedEnds) return cachedEnds;
    const endsByStart = new Map<number, number[]>();
    for (const { start, end } of findRanges(element)) {
      appendValue(endsByStart, start, end);
    }
    endsByElement.set(element, endsByStart);
    return endsByStart;
  }

  function extendOverGap({ start, end }: TokenRange): TokenRange[] {
    const ranges = [{ start, end }];
    const maxEnd = Math.min(end + MAX_GAP_LENGTH, tokens.length);
    for (let index = end; index < maxEnd; index += 1) {
      if (tokens[index] === SENTENCE_SEPARATOR) break;
      ranges.push({ start, end: index + 1 });
    }
    return ranges;
  }

  return findRanges;
}
