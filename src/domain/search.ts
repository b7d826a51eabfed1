import { removeNulCharacters } from './text';

/** A half-open range of UTF-16 indexes. */
interface TextRange {
  start: number;
  end: number;
}

const ACCENTS = /[\u0300-\u036F]/g;
const APOSTROPHES = /[‘’‛ʼ`´′]/g;

// A run of ASCII, or one code point with its combining marks or Hangul vowels.
const SEGMENT = /([ -~\n]+(?!\p{M}))|[^][\p{M}\u1160-\u11FF]*/gu;

/** Folds case, apostrophe style and Latin, Greek and Cyrillic accents. */
export function normaliseText(text: string): string {
  return text
    .normalize('NFD')
    .replace(ACCENTS, '')
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replace(APOSTROPHES, "'");
}

export function parseSearchWords(query: string): string[] {
  const words = normaliseText(removeNulCharacters(query)).match(/\S+/g);
  return [...new Set(words)];
}

/** Joins `fields` with a newline, which no search word can span. */
export function buildSearchText(fields: readonly (string | null)[]): string {
  return normaliseText(fields.join('\n'));
}

function findOccurrences(text: string, word: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = text.indexOf(word);
  while (start !== -1) {
    ranges.push({ start, end: start + word.length });
    start = text.indexOf(word, start + word.length);
  }
  return ranges;
}

interface Segment extends TextRange {
  normalisedStart: number;
  isAscii: boolean;
}

/** Stops at `normalisedEnd`, because each non-ASCII character is normalised separately. */
function splitSegments(text: string, normalisedEnd: number): Segment[] {
  const segments: Segment[] = [];
  let normalisedStart = 0;
  for (const match of text.matchAll(SEGMENT)) {
    if (normalisedStart >= normalisedEnd) break;
    const [segmentText, asciiRun] = match;
    segments.push({
      start: match.index,
      end: match.index + segmentText.length,
      normalisedStart,
      isAscii: asciiRun !== undefined,
    });
    normalisedStart += (asciiRun ?? normaliseText(segmentText)).length;
  }
  return segments;
}

/** Returns the original characters behind one index of the normalised text. */
function getOriginalRange(
  segments: readonly Segment[],
  normalisedIndex: number
): TextRange {
  const segment = segments.findLast(
    ({ normalisedStart }) => normalisedStart <= normalisedIndex
  );
  if (!segment) {
    throw new Error(`No segment contains normalisedIndex ${normalisedIndex}`);
  }
  if (!segment.isAscii) return segment;
  const start = segment.start + normalisedIndex - segment.normalisedStart;
  return { start, end: start + 1 };
}

function mergeRanges(ranges: readonly TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const range of [...ranges].sort((a, b) => a.start - b.start)) {
    const previous = merged.at(-1);
    if (previous && range.start <= previous.end) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      merged.push({ ...range });
    }
  }
  return merged;
}

/** Finds normalised `words` in `text`; the ranges index the original characters. */
export function findMatchRanges(
  text: string,
  words: readonly string[]
): TextRange[] {
  if (words.length === 0) return [];
  const normalisedText = normaliseText(text);
  const segments = splitSegments(text, normalisedText.length);
  const ranges = words
    .flatMap(word => findOccurrences(normalisedText, word))
    .map(({ start, end }) => ({
      start: getOriginalRange(segments, start).start,
      end: getOriginalRange(segments, end - 1).end,
    }));
  return mergeRanges(ranges);
}

/** Returns the index in `text` of the first match of normalised `words`, or `null`. */
export function findFirstMatchIndex(
  text: string,
  words: readonly string[]
): number | null {
  if (words.length === 0) return null;
  const normalisedText = normaliseText(text);
  const starts = words
    .map(word => normalisedText.indexOf(word))
    .filter(start => start !== -1);
  if (starts.length === 0) return null;
  const start = Math.min(...starts);
  return getOriginalRange(splitSegments(text, start + 1), start).start;
}
