import { screen } from '@testing-library/react-native';

import { buildMoodEntry, renderApp } from '../support';
import {
  getChart,
  openProgress,
  saveCheckIn,
} from '../support/progressActions';

test('a third check-in replaces the empty state with a chart of three points', async () => {
  await renderApp({
    records: { moodEntries: [buildMoodEntry(), buildMoodEntry()] },
  });
  await openProgress('Mood');
  expect(
    screen.getByText('One more check-in and your chart appears here.')
  ).toBeVisible();

  await saveCheckIn('Okay');
  await openProgress('Mood');
  expect(getChart()).toHaveAccessibleName(
    'Mood chart, last 7 days. 3 points, average 3.0 out of 5.'
  );
});
