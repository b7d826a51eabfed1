import { pickBoolean, pickInteger, pickItem, type Random } from '../random';
import vocabulary from './vocabulary.json';

const PARAGRAPH_BREAK_PROBABILITY = 0.2;

/** Each word occurs `weight` times, so a uniform pick follows the weights. */
const WEIGHTED_WORDS = vocabulary.flatMap(({ weight, words }) =>
  words.split(' ').flatMap(word => new Array<string>(weight).fill(word))
);

/** Returns `wordCount` words with an initial capital and no final punctuation. */
export function createPhrase(random: Random, wordCount: number): string {
  const firstWord = pickItem(random, WEIGHTED_WORDS);
  const words = [firstWord.charAt(0).toUpperCase() + firstWord.slice(1)];
  while (words.length < wordCount) words.push(pickItem(random, WEIGHTED_WORDS));
  return words.join(' ');
}

export function createSentence(random: Random): string {
  return `${createPhrase(random, pickInteger(random, 5, 20))}.`;
}

/** Appends whole sentences until the text has `minimumLength` code units. */
export function createParagraphs(
  random: Random,
  minimumLength: number
): string {
  let text = createSentence(random);
  while (text.length < minimumLength) {
    text += pickBoolean(random, PARAGRAPH_BREAK_PROBABILITY) ? '\n\n' : ' ';
    text += createSentence(random);
  }
  return text;
}
