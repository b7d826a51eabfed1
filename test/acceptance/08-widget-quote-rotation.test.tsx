import { screen } from '@testing-library/react-native';

import { changeAppState } from '../support';
import { renderAppWithLauncher } from '../support/androidWidget';

test.each([
  ['one midnight', '2027-01-09T00:10:00Z', /^A wise leader weighs/],
  ['three midnights', '2027-01-11T00:10:00Z', /^Be glad with people/],
])(
  'the widget shows the same quote as Home after %s unopened',
  async (_name, now, expectedQuote) => {
    const { launcher } = await renderAppWithLauncher({
      now: '2027-01-08T18:40:00Z',
    });
    await changeAppState('background');
    jest.setSystemTime(new Date(now));

    await launcher.runTask('WIDGET_UPDATE');
    expect(launcher.getWidget().quote.text).toMatch(expectedQuote);

    await changeAppState('active');
    expect(screen.getByText(expectedQuote)).toBeVisible();
  }
);

test('the widget changes on each day from 27 to 29 March 2027 in London', async () => {
  const { launcher } = await renderAppWithLauncher();
  const midnights = [
    '2027-03-27T00:00:00Z',
    '2027-03-28T00:00:00Z',
    '2027-03-29T00:00:00+01:00',
  ];
  const quoteTexts = new Set();
  for (const midnight of midnights) {
    jest.setSystemTime(new Date(midnight));
    await launcher.runTask('WIDGET_UPDATE');
    quoteTexts.add(launcher.getWidget().quote.text);
  }

  expect(quoteTexts.size).toBe(3);
});
