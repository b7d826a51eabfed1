import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildAssessmentResult,
  buildJournalEntry,
  buildMoodEntry,
  buildSessionCompletion,
  buildThoughtRecord,
  pressButton,
  pressTab,
  renderApp,
} from '../../../test/support';
import {
  getChart,
  stepChart,
  tapChart,
} from '../../../test/support/progressActions';

async function openActivity(records) {
  await renderApp({ records });
  await pressTab('Progress');
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('streak calendar', () => {
  test('describes today at first', async () => {
    await openActivity({
      sessionCompletions: [buildSessionCompletion()],
      moodEntries: [buildMoodEntry(), buildMoodEntry()],
    });

    expect(getChart()).toHaveAccessibilityValue({
      text: 'Today: 1 session, 2 check-ins',
    });
  });

  test('lets a screen reader step to the previous day', async () => {
    await openActivity({
      journalEntries: [buildJournalEntry({ localDate: '2027-01-07' })],
    });
    await stepChart('decrement');

    expect(getChart()).toHaveAccessibilityValue({
      text: 'Yesterday: 1 journal entry',
    });
  });

  test.each([
    [0, 'Sunday 3 January'],
    [1, 'Monday 4 January'],
  ])(
    'with first weekday %i, a tap at the top right selects %s',
    async (firstWeekday, title) => {
      const { deviceLocale } = await renderApp();
      deviceLocale.getFirstWeekday = () => firstWeekday;
      await pressTab('Progress');
      await tapChart(349, 1);

      expect(screen.getByText(title)).toBeVisible();
    }
  );

  test('pages back as far as the first active day', async () => {
    await openActivity({
      moodEntries: [buildMoodEntry({ localDate: '2026-08-01' })],
    });
    await pressButton('Earlier weeks');

    expect(getChart()).toHaveAccessibleName(/ 1 active day\.$/);
    expect(getButton('Earlier weeks')).toBeDisabled();
  });

  test('pages forward to today', async () => {
    await openActivity({
      moodEntries: [buildMoodEntry({ localDate: '2026-08-01' })],
    });
    await pressButton('Earlier weeks');
    await pressButton('Later weeks');

    expect(getChart()).toHaveAccessibilityValue({ text: /^Today/ });
  });

  test('selects the new day at midnight', async () => {
    await renderApp({
      now: '2027-01-08T23:59:58Z',
      records: { moodEntries: [buildMoodEntry()] },
    });
    await pressTab('Progress');
    await advanceTime(2_000);

    expect(getChart()).toHaveAccessibilityValue({
      text: 'Today: Nothing logged yet',
    });
  });

  test('clears a day as soon as its only record is deleted', async () => {
    await openActivity({ journalEntries: [buildJournalEntry()] });
    await pressTab('Journal');
    await pressButton(/Walked to work/);
    await pressButton('Delete entry');
    await pressButton('Delete');
    await pressTab('Progress');

    expect(getChart()).toHaveAccessibleName(/ 0 active days\.$/);
    expect(screen.getByLabelText('0 day streak')).toBeVisible();
    expect(screen.getByLabelText('0 best streak')).toBeVisible();
    expect(screen.getByLabelText('0 of last 30 days')).toBeVisible();
  });
});

test('counts distinct bundled sessions for a path', async () => {
  const sessionCompletions = ['anger-1', 'anger-1', 'anger-99'].map(sessionId =>
    buildSessionCompletion({ sessionId })
  );
  await openActivity({ sessionCompletions });

  expect(getButton('Anger: 1 of 7 sessions')).toBeVisible();
});

test('summarises the thought records', async () => {
  const emotions = [{ name: 'Angry', before: 80, after: 35 }];
  await openActivity({
    thoughtRecords: [
      buildThoughtRecord({ emotions, distortionIds: ['labelling'] }),
    ],
  });

  expect(screen.getByLabelText('1 complete')).toBeVisible();
  expect(screen.getByLabelText('−45 intensity change')).toBeVisible();
  expect(getButton('Labelling: 1 record')).toBeVisible();
});

test('opens a fourth assessment result through the full history', async () => {
  const assessmentResults = ['03', '06', '09', '12'].map(month =>
    buildAssessmentResult({ takenAt: `2026-${month}-01T09:00:00.000Z` })
  );
  await openActivity({ assessmentResults });
  expect(screen.queryByText('1 March 2026')).toBeNull();

  await pressButton('See all 4');
  await pressButton(/^1 March 2026/);
  expect(getButton('Start this path')).toBeVisible();
});

test.each([
  ['the statistics', /meanIntensityChange/],
  ['the heat map', /json_group_object\(kind/],
])('shows a retry after a failed read of %s', async (_name, statement) => {
  const app = await renderApp({ records: { moodEntries: [buildMoodEntry()] } });
  app.database.failOnce(statement);
  await pressTab('Progress');
  expect(screen.queryByRole('adjustable')).toBeNull();

  await pressButton('Try again');
  expect(screen.getByText('1 check-in')).toBeVisible();
});
