import { screen } from '@testing-library/react-native';

import {
  buildMoodEntry,
  enterText,
  pressButton,
  pressRadio,
  pressTab,
  renderApp,
  waitUntilIdle,
} from '../../../test/support';
import {
  deleteCheckIn,
  getChart,
  openProgress,
  stepChart,
  tapChart,
} from '../../../test/support/progressActions';

const THREE_ENTRIES = [
  { mood: 1, localDate: '2027-01-04', tags: ['Work'], note: 'Long shift' },
  { mood: 3, localDate: '2027-01-06', tags: ['work'] },
  { mood: 5, localDate: '2027-01-08', tags: ['Work'] },
];

async function openMoodSection(entries = THREE_ENTRIES) {
  const app = await renderApp({
    records: { moodEntries: entries.map(buildMoodEntry) },
  });
  await openProgress('Mood');
  return app;
}

describe('insights', () => {
  test('shows the value of the point nearest to a tap', async () => {
    await openMoodSection();
    await tapChart(220, 50);

    expect(getChart()).toHaveTextContent('Okay · 6 January · 09:00');
  });

  test('lets a screen reader step back from the latest point', async () => {
    await openMoodSection();
    await stepChart('decrement');
    await stepChart('decrement');

    expect(getChart()).toHaveAccessibilityValue({
      text: 'Okay · 6 January · 09:00',
    });
  });

  test('counts a tag across its spellings', async () => {
    await openMoodSection();

    expect(screen.getByLabelText('Work: 3 check-ins')).toBeVisible();
  });

  test('plots older check-ins in a longer range only', async () => {
    await openMoodSection(Array(3).fill({ localDate: '2026-12-20' }));
    expect(screen.getByText('No check-ins in the last 7 days')).toBeVisible();

    await pressTab(/^30d/);
    expect(getChart()).toHaveAccessibleName(/last 30 days\. 1 point,/);
  });

  test('shows a retry after a failed read', async () => {
    const app = await openMoodSection();
    app.database.failOnce(/totalEntryCount/);
    await pressTab(/^90d/);
    await pressButton('Try again');

    expect(getChart()).toHaveAccessibleName(/last 90 days/);
  });
});

test('saves a check-in in at most 20 statements, including refetches', async () => {
  const { database } = await openMoodSection();
  await pressButton('New check-in');
  await pressRadio('Good');
  const initialCount = database.statements.length;
  await pressButton('Save check-in');
  await waitUntilIdle();

  expect(database.statements.length - initialCount).toBeLessThanOrEqual(20);
});

describe('history', () => {
  test('updates the chart when a check-in is edited', async () => {
    await openMoodSection();
    await pressButton(/Long shift/);
    await pressRadio('Good');
    await pressButton('Save check-in');

    expect(getChart()).toHaveAccessibleName(/3 points, average 4\.0/);
  });

  test('returns to the empty state when the third check-in is deleted', async () => {
    await openMoodSection();
    await deleteCheckIn(/Long shift/);

    expect(screen.getByText(/^One more check-in/)).toBeVisible();
  });

  test('returns to the edited form when a delete is cancelled', async () => {
    await openMoodSection();
    await pressButton(/Long shift/);
    await enterText('Note', 'Double shift');
    await pressButton('Delete check-in');
    await waitUntilIdle();
    await pressButton('Cancel');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Double shift');
  });

  test('autosaves an edit while its delete confirmation is open', async () => {
    const app = await openMoodSection();
    await pressButton(/Long shift/);
    await enterText('Note', 'Double shift');
    await pressButton('Delete check-in');
    await waitUntilIdle();
    await app.restartApp();
    await pressButton('Finish your unsaved check-in');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Double shift');
  });

  test('shows a retry, not the empty state, after a failed read', async () => {
    const app = await renderApp();
    app.database.failOnce(/SELECT sortKey, .* FROM mood_entries/);
    await openProgress('Mood');
    expect(screen.queryByText('Your mood over time')).toBeNull();

    await pressButton('Try again');
    expect(screen.getByText('Your mood over time')).toBeVisible();
  });

  test('omits the action of the empty state above an unsaved check-in', async () => {
    await openMoodSection([]);
    await pressButton('Check in');
    await pressRadio('Good');
    await pressButton('Close');

    expect(screen.getByText(/^Check in three times/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
  });

  test('lists an unsaved check-in first', async () => {
    await openMoodSection([{ note: 'Saved note' }]);
    await pressButton('New check-in');
    await enterText('Note', 'Draft note');
    await pressButton('Close');

    const [firstCard] = screen.getAllByRole('button', { name: /note$/ });
    expect(firstCard).toHaveTextContent(/Unsaved.*Draft note/);
  });
});
