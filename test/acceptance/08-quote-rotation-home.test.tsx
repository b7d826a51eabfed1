import { screen } from '@testing-library/react-native';

import { advanceTime, changeAppState, renderApp } from '../support';

const MARCH_27_QUOTE = /^We are made of so many varied pieces/;
const MARCH_28_QUOTE = /^Enough talk about what a good man should be/;
const MARCH_29_QUOTE = /^Alternate solitude and company/;

test('Home shows the next quote after the device date moves forward one day', async () => {
  await renderApp({ now: '2027-03-27T12:00:00Z' });
  expect(screen.getByText(MARCH_27_QUOTE)).toBeVisible();

  await changeAppState('background');
  jest.setSystemTime(new Date('2027-03-28T12:00:00Z'));
  await changeAppState('active');
  expect(screen.getByText(MARCH_28_QUOTE)).toBeVisible();
});

// 28 March 2027 has 23 hours in London.
test.each([
  ['2027-03-27T23:59:55+00:00', MARCH_27_QUOTE, MARCH_28_QUOTE],
  ['2027-03-28T23:59:55+01:00', MARCH_28_QUOTE, MARCH_29_QUOTE],
])(
  'Home changes its quote at the London midnight after %s',
  async (now, quoteBefore, quoteAfter) => {
    await renderApp({ now, timeZone: 'Europe/London' });
    expect(screen.getByText(quoteBefore)).toBeVisible();

    await advanceTime(5_000);
    expect(screen.getByText(quoteAfter)).toBeVisible();
  }
);

test('Home shifts its quote by quoteOffset', async () => {
  await renderApp({
    now: '2027-03-27T12:00:00Z',
    settings: { quoteOffset: 2 },
  });

  expect(screen.getByText(MARCH_29_QUOTE)).toBeVisible();
});
