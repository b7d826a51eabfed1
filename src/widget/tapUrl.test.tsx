import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  performSystemBack,
  pressButton,
  renderApp,
  settleApp,
} from '../../test/support';
import { tapUrl } from './widgetIds.json';

function launchFromWidget(options = {}) {
  Linking.getInitialURL.mockResolvedValueOnce(tapUrl);
  return renderApp(options);
}

async function resumeFromWidget(options = {}) {
  await renderApp(options);
  await sendTapUrl();
}

async function sendTapUrl() {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  await act(async () => handleUrl({ url: tapUrl }));
  await settleApp();
}

describe.each([
  ['cold', launchFromWidget],
  ['warm', resumeFromWidget],
])('a %s start from the widget', (_name, startFromWidget) => {
  test('opens the Quote screen', async () => {
    await startFromWidget();

    expect(screen.getByText('Save to favourites')).toBeVisible();
  });

  test('returns to Home with one Back, even after a second tap', async () => {
    await startFromWidget();
    await sendTapUrl();
    await performSystemBack();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('does not skip the disclaimer or onboarding', async () => {
    // React Navigation reports an ignored link in development builds.
    console.error.mockImplementation(() => undefined);
    await startFromWidget({ isFirstRun: true });
    await pressButton('I understand');

    expect(
      screen.getByRole('button', { name: 'Take assessment' })
    ).toBeVisible();
  });
});
