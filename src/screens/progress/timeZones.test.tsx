import { screen } from '@testing-library/react-native';

import {
  buildMoodEntry,
  changeAppState,
  renderApp,
} from '../../../test/support';
import {
  deleteCheckIn,
  getChart,
  openProgress,
  saveCheckIn,
  stepChart,
} from '../../../test/support/progressActions';

async function resumeAppAt(timestamp) {
  jest.setSystemTime(new Date(timestamp));
  await changeAppState('active');
}

test('keeps the day of a check-in from Auckland after a delete in Los Angeles', async () => {
  const app = await renderApp({
    now: '2027-01-08T00:30:00+13:00',
    timeZone: 'Pacific/Auckland',
    records: {
      moodEntries: [buildMoodEntry({ localDate: '2027-01-07', note: 'Other' })],
    },
  });
  await saveCheckIn('Good');
  app.clock.timeZone = 'America/Los_Angeles';
  await resumeAppAt('2027-01-08T09:00:00-08:00');
  await openProgress('Mood');
  await deleteCheckIn(/Other/);
  expect(screen.getByRole('button', { name: /^Good/ })).toHaveTextContent(
    /Today$/
  );

  await openProgress('Activity');
  expect(getChart()).toHaveAccessibilityValue({ text: 'Today: 1 check-in' });
  expect(screen.getByLabelText('1 day streak')).toBeVisible();
});

test('puts 01:37 in UTC+2 on one day in the chart, the weekday average and the streak', async () => {
  const moodEntries = ['2027-01-06', '2027-01-07'].map(localDate =>
    buildMoodEntry({ localDate })
  );
  await renderApp({
    now: '2027-01-08T01:37:00+02:00',
    timeZone: 'Europe/Athens',
    records: { moodEntries },
  });
  await saveCheckIn('Great');
  await openProgress('Mood');
  await stepChart('decrement');
  expect(getChart()).toHaveAccessibilityValue({
    text: 'Great · Today · 01:37',
  });
  expect(screen.getByLabelText('Friday: 5.0 out of 5')).toBeVisible();

  await openProgress('Activity');
  expect(screen.getByLabelText('3 day streak')).toBeVisible();
});

test.each([
  [
    23,
    ['2027-03-27T23:50Z', '2027-03-28T23:50+01:00', '2027-03-29T00:10+01:00'],
  ],
  [25, ['2027-10-30T00:10+01:00', '2027-10-31T23:50Z', '2027-11-01T00:10Z']],
])(
  'keeps a streak across a %i-hour day in London',
  async (_hourCount, timestamps) => {
    await renderApp({ timeZone: 'Europe/London' });
    for (const timestamp of timestamps) {
      await resumeAppAt(timestamp);
      await saveCheckIn('Okay');
    }
    await openProgress('Activity');

    expect(screen.getByLabelText('3 day streak')).toBeVisible();
  }
);
