import { normaliseText } from './search';

/**
 * A phrase matches whole words within one sentence. Its elements are separated
 * by spaces, and its words are lower case, without apostrophes.
 *
 * - `sick|fed_up`: alternatives; `_` joins the words of one alternative.
 * - `@drugs`: any phrase of `lists.drugs`.
 * - `own?`: an optional element.
 * - `...`: a gap of up to `MAX_GAP_LENGTH` tokens between two elements.
 * - `#`: a clause boundary, such as a comma or either end of the sentence.
 */
export interface CrisisTerms {
  topics: Record<string, string[]>;
  /** A match that ends inside one of these phrases is not counted. */
  harmlessPhrases: Record<string, string[]>;
  lists: Record<string, string[]>;
  /** Maps the spelling that phrases use to the words it replaces in the text. */
  variants: Record<string, string[]>;
  /** Words removed from the text before matching. */
  ignoredWords: string[];
}

export interface CrisisMatcher {
  countMatches(text: string): number;
}

/**
 * A node of a trie that is expanded as text reaches it, because the full
 * trie has a path for every combination of alternatives.
 */
interface TrieNode {
  /** The remaining elements of each phrase that is not yet expanded. */
  pendingPhrases: string[];
  childrenByToken?: Map<string, TrieNode>;
  isPhraseEnd: boolean;
}

/** A half-open range of token indexes. */
interface TokenRange {
  start: number;
  end: number;
}

type Lists = CrisisTerms['lists'];
type Replacements = ReadonlyMap<string, readonly string[]>;

const GAP = '...';
const MAX_GAP_LENGTH = 4;
const WILDCARD = '*';
const BOUNDARY = '#';
const SENTENCE = /[^.!?\n]+/g;
const CLAUSE_PUNCTUATION = /[,;:()…–—]+| -+ |\.{2,}/g;
const TOKEN = /[a-z0-9]+|#/g;

function buildReplacements(terms: CrisisTerms): Replacements {
  const replacements = new Map<string, string[]>();
  for (const [spelling, words] of Object.entries(terms.variants)) {
    for (const word of words) replacements.set(word, spelling.split(' '));
  }
  for (const word of terms.ignoredWords) replacements.set(word, []);
  return replacements;
}

function splitSentences(text: string): string[] {
  const sentences = normaliseText(text)
    .replaceAll("'", '')
    .replace(CLAUSE_PUNCTUATION, BOUNDARY)
    .match(SENTENCE);
  return sentences ?? [];
}

function splitTokens(sentence: string, replacements: Replacements): string[] {
  const tokens = [BOUNDARY];
  for (const token of sentence.match(TOKEN) ?? []) {
    const replacement = replacements.get(token);
    if (replacement) tokens.push(...replacement);
    else tokens.push(token);
  }
  tokens.push(BOUNDARY);
  return tokens;
}

function createNode(pendingPhrases: string[]): TrieNode {
  return { pendingPhrases, isPhraseEnd: false };
}

/** Moves each pending phrase of `node` to the children for its first tokens. */
function expandNode(node: TrieNode, lists: Lists): Map<string, TrieNode> {
  const childrenByToken = new Map<string, TrieNode>();

  function addPhrase(phrase: string): void {
    const [element = ''] = phrase.split(' ', 1);
    if (element === '') node.isPhraseEnd = true;
    else addElement(element, phrase.slice(element.length + 1));
  }

  function addElement(element: string, rest: string): void {
    if (element === GAP) {
      for (let gapLength = 0; gapLength <= MAX_GAP_LENGTH; gapLength += 1) {
        addPhrase(`${WILDCARD} `.repeat(gapLength) + rest);
      }
    } else if (element.endsWith('?')) {
      addElement(element.slice(0, -1), rest);
      addPhrase(rest);
    } else if (element.includes('|')) {
      for (const option of element.split('|')) addElement(option, rest);
    } else if (element.includes('_')) {
      addPhrase(`${element.replaceAll('_', ' ')} ${rest}`);
    } else if (element.startsWith('@')) {
      const phrases = lists[element.slice(1)];
      if (!phrases) throw new Error(`Unknown list "${element}"`);
      for (const phrase of phrases) addPhrase(`${phrase} ${rest}`);
    } else {
      const child = childrenByToken.get(element);
      if (child) child.pendingPhrases.push(rest);
      else childrenByToken.set(element, createNode([rest]));
    }
  }

  new Set(node.pendingPhrases).forEach(addPhrase);
  node.pendingPhrases = [];
  return childrenByToken;
}

/** Finds every phrase of the trie `root` in `tokens`, sorted by `start`. */
function findRanges(
  root: TrieNode,
  tokens: readonly string[],
  lists: Lists
): TokenRange[] {
  const ranges: TokenRange[] = [];

  function visitNode(node: TrieNode, start: number, end: number): void {
    node.childrenByToken ??= expandNode(node, lists);
    if (node.isPhraseEnd) ranges.push({ start, end });
    const token = tokens[end];
    if (token === undefined) return;
    const child = node.childrenByToken.get(token);
    if (child) visitNode(child, start, end + 1);
    const wildcardChild = node.childrenByToken.get(WILDCARD);
    if (wildcardChild) visitNode(wildcardChild, start, end + 1);
  }

  for (let start = 0; start < tokens.length; start += 1) {
    visitNode(root, start, start);
  }
  return ranges;
}

/** Counts overlapping `ranges` once. `ranges` must be sorted by `start`. */
function countDistinctRanges(ranges: readonly TokenRange[]): number {
  let rangeCount = 0;
  let previousEnd = 0;
  for (const { start, end } of ranges) {
    if (start >= previousEnd) rangeCount += 1;
    previousEnd = Math.max(previousEnd, end);
  }
  return rangeCount;
}

/** Matching is linear in the text's length, because a match has a bounded length. */
export function createCrisisMatcher(terms: CrisisTerms): CrisisMatcher {
  const replacements = buildReplacements(terms);
  const crisisTrie = createNode(Object.values(terms.topics).flat());
  const harmlessTrie = createNode(Object.values(terms.harmlessPhrases).flat());

  function countSentenceMatches(sentence: string): number {
    const tokens = splitTokens(sentence, replacements);
    const ranges = findRanges(crisisTrie, tokens, terms.lists);
    if (ranges.length === 0) return 0;
    const isHarmless = tokens.map(() => false);
    for (const { start, end } of findRanges(
      harmlessTrie,
      tokens,
      terms.lists
    )) {
      isHarmless.fill(true, start, end);
    }
    return countDistinctRanges(
      ranges.filter(({ end }) => !isHarmless[end - 1])
    );
  }

  return {
    countMatches: text =>
      splitSentences(text).reduce(
        (matchCount, sentence) => matchCount + countSentenceMatches(sentence),
        0
      ),
  };
}
