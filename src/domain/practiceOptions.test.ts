import { createRandom } from '../../dev/scenarios/random';
import { DISTORTIONS, findDifference } from '../content/distortions';
import { PRACTICE_ITEMS } from '../content/practiceCatalogue';
import { DISTORTION_IDS } from './distortion';
import { selectOptions } from './practiceOptions';

const SAMPLES_PER_ITEM = 50;

const random = createRandom(1);
const QUESTIONS = PRACTICE_ITEMS.flatMap(item =>
  Array.from({ length: SAMPLES_PER_ITEM }, () => ({
    ...item,
    optionIds: selectOptions(
      DISTORTIONS,
      { requiredIds: [item.correctAnswerId], excludedIds: item.defensibleIds },
      random
    ),
  }))
);
const FAIR_QUESTIONS = QUESTIONS.filter(isFair);
const DISTORTED_QUESTIONS = QUESTIONS.filter(question => !isFair(question));

function isFair({ correctAnswerId }) {
  return correctAnswerId === 'undistorted';
}

function hasLookAlikePair({ optionIds }) {
  return optionIds.some(first =>
    optionIds.some(second => findDifference(first, second))
  );
}

function getFraction(questions, predicate) {
  return questions.filter(predicate).length / questions.length;
}

test.each([
  [
    'has four different options',
    ({ optionIds }) => new Set(optionIds).size === 4,
  ],
  [
    'ends with the fair option',
    ({ optionIds }) => optionIds.at(-1) === 'undistorted',
  ],
  [
    'offers its correct answer',
    ({ optionIds, correctAnswerId }) => optionIds.includes(correctAnswerId),
  ],
  [
    'offers no defensible label',
    ({ optionIds, defensibleIds }) =>
      !optionIds.some(id => defensibleIds.includes(id)),
  ],
])('every question %s', (_rule, isValid) => {
  expect(QUESTIONS.find(question => !isValid(question))).toBeUndefined();
});

test.each([0, 1, 2])(
  'index %i holds a third of the correct distortions',
  index => {
    const fraction = getFraction(
      DISTORTED_QUESTIONS,
      ({ optionIds, correctAnswerId }) => optionIds[index] === correctAnswerId
    );

    expect(fraction).toBeCloseTo(0.33, 1);
  }
);

test.each([
  ['fair', FAIR_QUESTIONS],
  ['distorted', DISTORTED_QUESTIONS],
])(
  'offers a look-alike pair for over 95%% of %s thoughts',
  (_kind, questions) => {
    expect(getFraction(questions, hasLookAlikePair)).toBeGreaterThan(0.95);
  }
);

test.each(DISTORTION_IDS)('%s is wrong in most questions that offer it', id => {
  const questions = QUESTIONS.filter(({ optionIds }) => optionIds.includes(id));

  expect(
    getFraction(questions, ({ correctAnswerId }) => correctAnswerId === id)
  ).toBeLessThan(0.5);
});

test('leaves out a required id that is also excluded', () => {
  const constraints = {
    requiredIds: ['labelling'],
    excludedIds: ['labelling'],
  };

  expect(
    selectOptions(DISTORTIONS, constraints, createRandom(1))
  ).not.toContain('labelling');
});
