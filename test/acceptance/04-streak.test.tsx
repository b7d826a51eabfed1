import { screen } from '@testing-library/react-native';

import { buildMoodEntry, renderApp } from '../support';
import { saveCheckIn } from '../support/progressActions';

test('a check-in today raises a streak of 2 to 3', async () => {
  const moodEntries = [
    buildMoodEntry({ localDate: '2027-01-06' }),
    buildMoodEntry({ localDate: '2027-01-07' }),
  ];
  await renderApp({ records: { moodEntries } });
  expect(screen.getByText(/^2 days/)).toBeVisible();

  await saveCheckIn('Good');
  expect(screen.getByText(/^3 days/)).toBeVisible();
});
