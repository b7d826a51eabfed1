import { createRandom } from '../../dev/scenarios/random';
import { DISTORTIONS, getDistortion } from '../content/distortions';
import { PRACTICE_ITEMS } from '../content/practiceCatalogue';
import { createRound } from './practiceRound';

const SEEDS = Array.from({ length: 30 }, (_, index) => index + 1);

function buildRound({ history = [], focusId = undefined, seed = 1 } = {}) {
  const focus = focusId && getDistortion(focusId);
  return createRound(
    { items: PRACTICE_ITEMS, distortions: DISTORTIONS, history, focus },
    createRandom(seed)
  );
}

function getIds(questions) {
  return questions.map(question => question.id);
}

function buildHistory(questions, isCorrect) {
  return questions.map(({ id }) => ({ itemId: id, isCorrect }));
}

test('has five different items', () => {
  expect(new Set(getIds(buildRound())).size).toBe(5);
});

test('is the same for the same random source', () => {
  expect(buildRound({ seed: 7 })).toEqual(buildRound({ seed: 7 }));
});

test('differs for another random source', () => {
  expect(getIds(buildRound({ seed: 7 }))).not.toEqual(
    getIds(buildRound({ seed: 8 }))
  );
});

test('includes a missed item', () => {
  const history = [{ itemId: 'fair-3', isCorrect: false }];

  expect(getIds(buildRound({ history }))).toContain('fair-3');
});

test('covers all 120 items in 24 rounds without a miss', () => {
  const history = [];
  for (let seed = 1; seed <= 24; seed += 1) {
    history.push(...buildHistory(buildRound({ history, seed }), true));
  }

  expect(new Set(history.map(attempt => attempt.itemId)).size).toBe(120);
});

test('has five items after all are mastered', () => {
  const history = buildHistory(PRACTICE_ITEMS, true);

  expect(buildRound({ history })).toHaveLength(5);
});

describe('with a focus', () => {
  test('mixes the distortion with its look-alike and a fair thought', () => {
    const round = buildRound({ focusId: 'labelling' });

    expect(round.map(question => question.correctAnswerId).sort()).toEqual([
      'labelling',
      'labelling',
      'labelling',
      'overgeneralisation',
      'undistorted',
    ]);
  });

  test('puts the fair thought at any index', () => {
    const indexes = SEEDS.map(seed =>
      buildRound({ focusId: 'labelling', seed }).findIndex(
        question => question.correctAnswerId === 'undistorted'
      )
    );

    expect(new Set(indexes)).toEqual(new Set([0, 1, 2, 3, 4]));
  });

  test('includes a missed item of that distortion', () => {
    const history = [{ itemId: 'labelling-9', isCorrect: false }];
    const round = buildRound({ focusId: 'labelling', history });

    expect(getIds(round)).toContain('labelling-9');
  });

  test('leaves out a missed item of an unrelated distortion', () => {
    const history = [{ itemId: 'mental-filter-1', isCorrect: false }];
    const round = buildRound({ focusId: 'labelling', history });

    expect(getIds(round)).not.toContain('mental-filter-1');
  });

  test.each(DISTORTIONS)(
    'offers $id exactly where it is not defensible',
    ({ id }) => {
      const questions = SEEDS.flatMap(seed =>
        buildRound({ focusId: id, seed })
      );
      const invalidQuestions = questions.filter(
        ({ optionIds, defensibleIds }) =>
          optionIds.includes(id) === defensibleIds.includes(id)
      );

      expect(invalidQuestions).toEqual([]);
    }
  );
});
