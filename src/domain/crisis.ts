import {
  createPhraseFinder,
  SENTENCE_SEPARATOR,
  type PhraseLists,
  type TokenRange,
} from './phraseFinder';
import { normaliseText } from './search';

/**
 * A phrase matches whole words within one sentence, in the notation of
 * `createPhraseFinder`. Its words are lower case, without apostrophes, and `#`
 * is a clause boundary, such as a comma or either end of the sentence.
 */
export interface CrisisTerms {
  topics: PhraseLists;
  /** A match that ends inside one of these phrases is not counted. */
  harmlessPhrases: PhraseLists;
  lists: PhraseLists;
  /** Maps the spelling that phrases use to the words it replaces in the text. */
  variants: Record<string, string[]>;
  /** Words removed from the text before matching. */
  ignoredWords: string[];
}

const BOUNDARY = '#';
const CLAUSE_PUNCTUATION = /[,;:()…–—]+| -+ |\.{2,}/g;
const SENTENCE_PUNCTUATION = /[.!?\n]+/g;
const TOKEN = /[a-z0-9]+|[#.]/g;

function buildReplacements(terms: CrisisTerms): Map<string, string[]> {
  const replacements = new Map<string, string[]>();
  for (const [spelling, words] of Object.entries(terms.variants)) {
    for (const word of words) replacements.set(word, spelling.split(' '));
  }
  for (const word of terms.ignoredWords) replacements.set(word, []);
  return replacements;
}

function splitTokens(text: string, terms: CrisisTerms): string[] {
  const markedText = normaliseText(text)
    .replaceAll("'", '')
    .replace(CLAUSE_PUNCTUATION, BOUNDARY)
    .split(SENTENCE_PUNCTUATION)
    .map(sentence => BOUNDARY + sentence + BOUNDARY)
    .join(SENTENCE_SEPARATOR);
  const replacements = buildReplacements(terms);
  const tokens = markedText.match(TOKEN) ?? [];
  return tokens.flatMap(token => replacements.get(token) ?? token);
}

/** Counts overlapping `ranges` once. */
function countDistinctRanges(ranges: readonly TokenRange[]): number {
  let rangeCount = 0;
  let previousEnd = 0;
  for (const { start, end } of [...ranges].sort((a, b) => a.start - b.start)) {
    if (start >= previousEnd) rangeCount += 1;
    previousEnd = Math.max(previousEnd, end);
  }
  return rangeCount;
}

/** Keeps no state between calls. Memory use is linear in the length of `text`. */
export function countTermMatches(text: string, terms: CrisisTerms): number {
  const tokens = splitTokens(text, terms);
  const findRanges = createPhraseFinder(tokens, terms.lists);
  const ranges = Object.values(terms.topics).flat().flatMap(findRanges);
  if (ranges.length === 0) return 0;

  const harmlessPhrases = Object.values(terms.harmlessPhrases).flat();
  const isHarmless = tokens.map(() => false);
  for (const { start, end } of harmlessPhrases.flatMap(findRanges)) {
    isHarmless.fill(true, start, end);
  }
  return countDistinctRanges(ranges.filter(({ end }) => !isHarmless[end - 1]));
}
