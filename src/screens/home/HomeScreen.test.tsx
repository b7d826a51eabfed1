import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildAssessmentResult,
  buildMoodEntry,
  buildSessionCompletion,
  pressButton,
  renderApp,
  waitUntilIdle,
} from '../../../test/support';
import { buildAssessmentDraft } from '../../../test/support/assessmentActions';
import { createTestDatabase } from '../../../test/support/testDatabase';

const ALL_SESSION_ORDERS = [1, 2, 3, 4, 5, 6, 7];

function renderAnxietyPath(completedOrders, records = {}) {
  const sessionCompletions = completedOrders.map(order =>
    buildSessionCompletion({ sessionId: `anxiety-${order}` })
  );
  return renderApp({
    settings: { activePathId: 'anxiety' },
    records: { sessionCompletions, ...records },
  });
}

function renderActiveDates(localDates, now = undefined) {
  const moodEntries = localDates.map(localDate =>
    buildMoodEntry({ localDate })
  );
  return renderApp({ now, records: { moodEntries } });
}

function renderFailedRead() {
  const database = createTestDatabase();
  database.failOnce(/FROM session_completions/);
  return renderApp({ services: { database } });
}

describe('active path', () => {
  test('offers the first session that is not completed', async () => {
    await renderAnxietyPath([1, 3]);

    expect(screen.getByText('Steer your attention')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Begin' })).toBeVisible();
  });

  test('offers to continue a session that was left part way', async () => {
    await renderAnxietyPath([]);
    await pressButton('Begin');
    await waitUntilIdle();
    await pressButton('Continue');
    await pressButton('Close');

    expect(screen.getByText(/^Session 1 of 7/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeVisible();
  });

  test('opens Path Detail from the landscape', async () => {
    await renderAnxietyPath([1]);
    await pressButton('Open Anxiety and presence, 1 of 7 sessions done');

    expect(screen.getByText('Your setback plan')).toBeVisible();
  });
});

describe('finished path', () => {
  test('offers a retake and another path', async () => {
    await renderAnxietyPath(ALL_SESSION_ORDERS);
    expect(screen.getByText('Retake assessment')).toBeVisible();

    await pressButton('New path');
    expect(screen.getByRole('tab', { name: 'Paths' })).toBeSelected();
  });

  test.each([
    ['2027-01-01T09:00:00.000Z', 'Retake assessment'],
    ['2027-01-08T10:00:00.000Z', 'See results'],
  ])(
    'with a result taken at %s, offers "%s"',
    async (takenAt, expectedLabel) => {
      await renderAnxietyPath(ALL_SESSION_ORDERS, {
        assessmentResults: [buildAssessmentResult({ takenAt })],
      });

      expect(screen.getByRole('button', { name: expectedLabel })).toBeVisible();
    }
  );

  test('stays active after a retake that recommends another path', async () => {
    await renderAnxietyPath(ALL_SESSION_ORDERS, {
      editorDrafts: [buildAssessmentDraft(24)],
    });
    await pressButton('Continue retake');
    await pressButton('See results');
    await pressButton('Close');

    expect(screen.getByText('Anxiety path complete')).toBeVisible();
  });
});

describe('streak', () => {
  test('shows the recent active days beside a streak that lapses at midnight', async () => {
    await renderActiveDates(
      ['2027-01-02', '2027-01-06', '2027-01-07'],
      '2027-01-08T23:59:55Z'
    );
    expect(screen.getByText('2 days · best 2')).toBeVisible();

    await advanceTime(5_000);
    expect(screen.getByText('0 days · best 2')).toBeVisible();
    expect(screen.getByText('3 of the last 30 days')).toBeVisible();
  });

  test('omits a count of zero recent active days', async () => {
    await renderActiveDates(['2026-06-01']);

    expect(screen.queryByText(/of the last 30 days/)).toBeNull();
  });
});

describe('failed read', () => {
  test('shows a retry, not the empty state', async () => {
    await renderFailedRead();
    expect(screen.queryByText('Take assessment')).toBeNull();

    await pressButton('Try again');
    expect(screen.getByText('Take assessment')).toBeVisible();
  });

  test.each([
    ['Help', 'Help, right now'],
    ['Settings', 'Export data'],
  ])('leaves %s reachable', async (button, expectedText) => {
    await renderFailedRead();
    await pressButton(button);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

test.each([
  ['Reframe', 'Save as draft'],
  ['Cool down', 'Cool down'],
  ['Write', 'Save'],
  ['Distortions', 'Labelling'],
])('opens the screen of shortcut %s', async (shortcut, expectedText) => {
  await renderApp();
  await pressButton(shortcut);

  expect(screen.queryByText('Good evening')).toBeNull();
  expect(screen.getByText(expectedText)).toBeVisible();
});
