import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  pressButton,
  pressRadio,
  renderApp,
  settleApp,
  waitUntilIdle,
} from '../../../test/support';
import { openDistortion } from '../../../test/support/distortionActions';

// Without shuffling, a round from the Labelling page is labelling-1 to 3,
// overgeneralisation-1 and fair-1.
jest.mock('../../domain/random', () => ({
  shuffleItems: items => items,
  pickWeightedItem: items => items[0],
}));

const FAIR = 'It’s a fair thought';
const CORRECT_ANSWERS = [
  'Labelling',
  'Labelling',
  'Labelling',
  'Overgeneralisation',
  FAIR,
];
const FIRST_ANSWER_WRONG = [FAIR, ...CORRECT_ANSWERS.slice(1)];
const ATTEMPT_WRITE = /INSERT INTO practice_attempts/;
const HISTORY_READ = /FROM practice_attempts/;

async function startRound() {
  const app = await renderApp();
  await openDistortion('Labelling');
  await pressButton('Practise this one');
  return app;
}

async function answerQuestions(labels) {
  for (const label of labels) {
    await pressRadio(label);
    await pressButton(/Next thought|See how you did/);
  }
}

function listAttempts({ database }) {
  return database.selectRows(
    'SELECT itemId, answerId, isCorrect FROM practice_attempts ORDER BY itemId'
  );
}

describe('a question', () => {
  test('highlights the marked words only after an answer', async () => {
    await startRound();
    expect(screen.queryByTestId('marked-words')).toBeNull();

    await pressRadio('Labelling');
    expect(screen.getByTestId('marked-words')).toHaveTextContent('an idiot');
  });

  test('cannot be skipped', async () => {
    await startRound();

    expect(screen.getByRole('button', { name: 'Next thought' })).toBeDisabled();
  });

  test.each([
    ['Labelling', 'That’s the one'],
    [FAIR, 'A closer fit: Labelling'],
  ])('explains the answer "%s" under "%s"', async (label, title) => {
    await startRound();
    await pressRadio(label);

    expect(screen.getByText(title)).toBeVisible();
    expect(screen.getByText(/^A moment’s inattention/)).toBeVisible();
  });

  test('names the correct and the chosen option for a screen reader', async () => {
    await startRound();
    await pressRadio(FAIR);

    expect(screen.getByLabelText('Labelling, the right answer')).toBeVisible();
    expect(screen.getByLabelText(`${FAIR}, not this one`)).toBeChecked();
  });

  test('shows the difference after the look-alike is chosen', async () => {
    await startRound();
    await answerQuestions(CORRECT_ANSWERS.slice(0, 3));
    await pressRadio('Labelling');

    expect(screen.getByText(/Labelling passes a verdict/)).toBeVisible();
  });
});

describe('attempts', () => {
  test('stores an answer as soon as it is chosen', async () => {
    const app = await startRound();
    await pressRadio(FAIR);

    expect(await listAttempts(app)).toEqual([
      { itemId: 'labelling-1', answerId: 'undistorted', isCorrect: 0 },
    ]);
  });

  test('stores one attempt for a double tap', async () => {
    const app = await startRound();
    const option = screen.getByRole('radio', { name: 'Labelling' });
    act(() => {
      fireEvent.press(option);
      fireEvent.press(option);
    });
    await settleApp();

    expect(await listAttempts(app)).toHaveLength(1);
  });

  test('keeps the answer after a failed write, and stores it on retry', async () => {
    const app = await startRound();
    app.database.failOnce(ATTEMPT_WRITE);
    await pressRadio('Labelling');
    expect(screen.getByText('That’s the one')).toBeVisible();

    await pressButton('Try again');
    expect(await listAttempts(app)).toHaveLength(1);
  });

  test('stores an answer that failed to save with the next one', async () => {
    const app = await startRound();
    app.database.failOnce(ATTEMPT_WRITE);
    await answerQuestions(CORRECT_ANSWERS.slice(0, 2));

    expect(await listAttempts(app)).toHaveLength(2);
  });

  test('offers the retry of the last answer on the summary', async () => {
    const app = await startRound();
    await answerQuestions(CORRECT_ANSWERS.slice(0, 4));
    app.database.failOnce(ATTEMPT_WRITE);
    await answerQuestions([FAIR]);
    await pressButton('Try again');

    expect(await listAttempts(app)).toHaveLength(5);
  });

  test('shows an unfinished round on the page after a restart', async () => {
    const app = await startRound();
    await answerQuestions(['Labelling', FAIR]);
    await app.restartApp();
    await openDistortion('Labelling');

    expect(screen.getByText('1 of 10 thoughts spotted')).toBeVisible();
    expect(screen.getByText('1 to come round again')).toBeVisible();
  });
});

describe('the summary', () => {
  test('shows the score', async () => {
    await startRound();
    await answerQuestions(FIRST_ANSWER_WRONG);

    expect(screen.getByLabelText('4 of 5 spotted')).toBeVisible();
  });

  test('links to the page of a miss', async () => {
    await startRound();
    await answerQuestions(FIRST_ANSWER_WRONG);
    await pressButton(/Worth another look/);

    expect(screen.getByText('Distortion 9 of 10')).toBeVisible();
  });

  test('"Five more" repeats a missed item', async () => {
    await startRound();
    await answerQuestions(FIRST_ANSWER_WRONG);
    await waitUntilIdle();
    await pressButton('Five more');

    expect(screen.getByText('You lock your keys in the van.')).toBeVisible();
  });

  test('"Done" returns to the page', async () => {
    await startRound();
    await answerQuestions(CORRECT_ANSWERS);
    await waitUntilIdle();
    await pressButton('Done');

    expect(screen.getByText('3 of 10 thoughts spotted')).toBeVisible();
  });

  test('"Done" ignores the second tap of a double tap on "See how you did"', async () => {
    await startRound();
    await answerQuestions(CORRECT_ANSWERS);
    await pressButton('Done');

    expect(screen.getByText('A clean round')).toBeVisible();
  });
});

describe('a failed read', () => {
  test('of a round is retried', async () => {
    const app = await renderApp();
    await openDistortion('Labelling');
    app.database.failOnce(HISTORY_READ);
    await pressButton('Practise this one');
    await pressButton('Try again');

    expect(screen.getByText('1 of 5')).toBeVisible();
  });

  test('of the practice progress is retried', async () => {
    const app = await renderApp();
    app.database.failOnce(HISTORY_READ);
    await openDistortion('Labelling');
    await pressButton('Try again');

    expect(screen.getByText('10 thoughts to try')).toBeVisible();
  });
});
