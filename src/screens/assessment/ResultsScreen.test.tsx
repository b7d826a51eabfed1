import { screen } from '@testing-library/react-native';

import {
  buildAngerCompletions,
  buildAssessmentResult,
  pressButton,
  renderApp,
  waitUntilIdle,
} from '../../../test/support';
import {
  buildAssessmentDraft,
  rateStatement,
} from '../../../test/support/assessmentActions';
import { openAngerPath } from '../../../test/support/sessionActions';

async function openLatestResult(...results) {
  const app = await renderApp({
    records: { assessmentResults: results.map(buildAssessmentResult) },
  });
  await pressButton('See results');
  await waitUntilIdle();
  return app;
}

test('gives the reason for the path, with no tie line for one lowest score', async () => {
  await openLatestResult({ answers: { 'calm-2': 1 } });

  expect(screen.getByText(/^Calm was your lowest score/)).toBeVisible();
  expect(screen.queryByText(/was a tie/)).toBeNull();
});

test('names the other path when the lowest score ties across paths', async () => {
  await openLatestResult({ answers: { 'calm-2': 1, 'purpose-1': 1 } });

  expect(screen.getByText(/was a tie, so the Direction path/)).toBeVisible();
});

test('explains a low score with the low meaning only', async () => {
  await openLatestResult({ answers: { 'calm-2': 1 } });

  expect(
    screen.getByText(/^Worry has been keeping you on alert/)
  ).toBeVisible();
  expect(screen.queryByText(/leave a worry until morning/)).toBeNull();
});

test('compares a retake with the result before it', async () => {
  await openLatestResult(
    { takenAt: '2026-10-10T09:00:00.000Z' },
    { answers: { 'calm-2': 5, 'purpose-1': 2 } }
  );

  expect(screen.getByText('Before: 10 October 2026')).toBeVisible();
  expect(screen.getByText('Up 17')).toBeVisible();
  expect(screen.getByText('Down 8')).toBeVisible();
  expect(screen.getAllByText('No change')).toHaveLength(6);
});

test('activates and opens the recommended path', async () => {
  const { database } = await openLatestResult({ answers: { 'calm-2': 1 } });
  await pressButton('Start this path');

  expect(screen.getByText('Give worry an appointment')).toBeVisible();
  expect(
    await database.selectRows('SELECT activePathId FROM settings')
  ).toEqual([{ activePathId: 'anxiety' }]);
});

test('starts the path on retry after a failed write', async () => {
  const { database } = await openLatestResult({ answers: { 'calm-2': 1 } });
  database.failOnce(/INTO settings/);
  await pressButton('Start this path');
  await pressButton('Try again');

  expect(screen.getByText('Give worry an appointment')).toBeVisible();
});

describe('a retake from the finished anger path', () => {
  /** Rates 23 items 3, and the last, a self-worth item, `lastRatingLabel`. */
  async function finishRetake(lastRatingLabel) {
    await renderApp({
      records: {
        sessionCompletions: buildAngerCompletions([1, 2, 3, 4, 5, 6, 7]),
        editorDrafts: [buildAssessmentDraft(23)],
      },
    });
    await openAngerPath();
    await pressButton('Retake the assessment');
    await rateStatement(lastRatingLabel);
    await pressButton('See results');
    await waitUntilIdle();
  }

  test('leads to the other paths when it recommends the same path', async () => {
    await finishRetake('Somewhat like me');
    await pressButton('New path');

    expect(screen.getByRole('button', { name: /^Anxiety/ })).toBeVisible();
  });

  test('leaves one Path Detail in the stack when it starts another path', async () => {
    await finishRetake('Not at all like me');
    await pressButton('Start this path');
    expect(screen.getByText('Catch the critic')).toBeVisible();

    await pressButton('Back');
    expect(screen.getByRole('tab', { name: 'Paths' })).toBeSelected();
  });
});
