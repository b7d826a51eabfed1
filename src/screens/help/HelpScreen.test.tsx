import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton, pressRadio, renderApp } from '../../../test/support';

async function openHelp(helpRegion = null) {
  const app = await renderApp({ settings: { helpRegion } });
  await pressButton('Help');
  return app;
}

test.each([
  [null, 'Call 999', 'tel:999'],
  [null, 'Call 116 123', 'tel:116123'],
  ['US', 'Text 988', 'sms:988'],
])('with helpRegion %s, "%s" opens %s', async (helpRegion, button, url) => {
  await openHelp(helpRegion);
  await pressButton(button);

  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

test('shows a selectable number when the device cannot dial', async () => {
  await openHelp();
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  await pressButton('Call 116 123');

  expect(screen.getByText('116 123')).toHaveProp('selectable', true);
});

test('gives general advice in an unlisted region', async () => {
  await openHelp('FR');

  expect(
    screen.getByText(/contact your local emergency services/)
  ).toBeVisible();
  expect(screen.getByText('A helpline near you')).toBeVisible();
});

test('keeps the chosen region after a restart', async () => {
  const app = await openHelp();
  await pressButton(/Change region/);
  await pressRadio('Australia');
  await app.restartApp();
  await pressButton('Help');

  expect(screen.getByText('Call 13 11 14')).toBeVisible();
});

test('changes the region on retry after a failed write', async () => {
  const { database } = await openHelp();
  await pressButton(/Change region/);
  database.failOnce(/INTO settings/);
  await pressRadio('Australia');
  await pressButton('Try again');

  expect(screen.getByText('Call 000')).toBeVisible();
});
