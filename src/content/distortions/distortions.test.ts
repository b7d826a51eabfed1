import { DISTORTION_IDS } from '../../domain/distortion';
import { splitLeadSentence } from '../../domain/leadSentence';
import { removeMarks } from '../../domain/markedText';
import { SESSIONS } from '../paths';
import { PRACTICE_ITEMS } from '../practiceCatalogue';
import { QUOTES } from '../quoteCatalogue';
import { DISTORTIONS, findDifference, getDistortion } from '.';

const ID_KEY = /^id$|Ids?$/;
const ID_OR_THOUGHT_KEY = /^(id|example|thought)$|Ids?$/;
const BRACKET = /[[\]]/;

/** Lists every string nested in `value`, except under a key that matches `skippedKey`. */
function listTexts(value, skippedKey = ID_KEY) {
  if (typeof value === 'string') return [value];
  return Object.entries(value)
    .filter(([key]) => !skippedKey.test(key))
    .flatMap(([, child]) => listTexts(child, skippedKey));
}

function countWords(value) {
  return listTexts(value).join(' ').match(/\S+/g).length;
}

function hasBalancedMarks(thought) {
  return BRACKET.test(thought) && !BRACKET.test(removeMarks(thought));
}

function listInvalidIds(entries, isValid) {
  return entries.filter(entry => !isValid(entry)).map(({ id }) => id);
}

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

test('lists the pages in the order of DISTORTION_IDS', () => {
  expect(DISTORTIONS.map(({ id }) => id)).toEqual(DISTORTION_IDS);
});

test.each([
  ['has at least 1,100 words', page => countWords(page) >= 1_100],
  [
    'has a name, summary, definition and question',
    page =>
      [page.name, page.summary, page.definition, page.question].every(Boolean),
  ],
  [
    'has five or six phrases',
    ({ phrases }) => [5, 6].includes(new Set(phrases).size),
  ],
  [
    'has more than a lead sentence in each paragraph',
    ({ whyTempting, cost, whenTrue }) =>
      [whyTempting, cost, whenTrue].flatMap(splitLeadSentence).every(Boolean),
  ],
  ['has six worked examples', page => page.workedExamples.length === 6],
  [
    'takes each worked example from a different area',
    ({ workedExamples }) =>
      listDuplicates(workedExamples.map(({ area }) => area)).length === 0,
  ],
  [
    'has balanced marks in each example',
    ({ example, workedExamples }) =>
      [example, ...workedExamples.map(({ thought }) => thought)].every(
        hasBalancedMarks
      ),
  ],
  [
    'has marks only in thoughts',
    page => !BRACKET.test(listTexts(page, ID_OR_THOUGHT_KEY).join()),
  ],
  ['has three more questions', page => page.moreQuestions.length === 3],
  [
    'has a technique of three or four steps',
    ({ technique }) => [3, 4].includes(technique.steps.length),
  ],
  [
    'links to another existing page',
    ({ id, confusedWith: { distortionId } }) =>
      distortionId !== id && DISTORTION_IDS.includes(distortionId),
  ],
  [
    'cites an existing quote',
    ({ quoteId }) => QUOTES.some(({ id }) => id === quoteId),
  ],
  [
    'links to an existing session',
    ({ sessionId }) => SESSIONS.some(({ id }) => id === sessionId),
  ],
  ['has ten practice items', page => page.practiceItems.length === 10],
])('every page %s', (_rule, isValid) => {
  expect(listInvalidIds(DISTORTIONS, isValid)).toEqual([]);
});

test.each([
  ['jumping-to-conclusions', /mind reading/i],
  ['jumping-to-conclusions', /fortune telling/i],
  ['magnification-minimisation', /catastrophising/i],
  ['personalisation', /blam/i],
])('page %s covers %s', (id, term) => {
  expect(listTexts(getDistortion(id)).join(' ')).toMatch(term);
});

test('has 120 practice items', () => {
  expect(PRACTICE_ITEMS).toHaveLength(120);
});

test('has 20 fair thoughts', () => {
  expect(
    PRACTICE_ITEMS.filter(item => item.correctAnswerId === 'undistorted')
  ).toHaveLength(20);
});

test.each([
  [
    'has a situation, thought and explanation',
    item => [item.situation, item.thought, item.explanation].every(Boolean),
  ],
  [
    'has balanced marks if distorted, and none if fair',
    ({ correctAnswerId, thought }) =>
      correctAnswerId === 'undistorted'
        ? !BRACKET.test(thought)
        : hasBalancedMarks(thought),
  ],
  [
    'lists only other existing distortions as defensible',
    ({ correctAnswerId, defensibleIds }) =>
      defensibleIds.every(
        id => id !== correctAnswerId && DISTORTION_IDS.includes(id)
      ),
  ],
  [
    'has at most five defensible labels',
    item => item.defensibleIds.length <= 5,
  ],
])('every practice item %s', (_rule, isValid) => {
  expect(listInvalidIds(PRACTICE_ITEMS, isValid)).toEqual([]);
});

test('repeats no practice item id', () => {
  expect(listDuplicates(PRACTICE_ITEMS.map(({ id }) => id))).toEqual([]);
});

test.each(['situation', 'thought'])(
  'repeats no %s among the examples and practice items',
  field => {
    const examples = DISTORTIONS.flatMap(page => page.workedExamples);
    const texts = [...examples, ...PRACTICE_ITEMS].map(entry => entry[field]);

    expect(listDuplicates(texts)).toEqual([]);
  }
);

test('uses no exclamation mark, em dash or straight quotation mark', () => {
  const texts = listTexts([DISTORTIONS, PRACTICE_ITEMS]);

  expect(texts.filter(text => /[!—'"]/.test(text))).toEqual([]);
});

describe('findDifference', () => {
  test.each([
    ['should-statements', 'all-or-nothing'],
    ['all-or-nothing', 'should-statements'],
  ])('tells %s from %s when one page links them', (firstId, secondId) => {
    expect(findDifference(firstId, secondId)).toMatch(/sets the pass mark/);
  });

  test.each(['mental-filter', 'labelling', 'undistorted'])(
    'returns null for labelling and %s',
    otherId => {
      expect(findDifference('labelling', otherId)).toBeNull();
    }
  );
});
