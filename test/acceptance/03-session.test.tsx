import { screen } from '@testing-library/react-native';

import { pressButton, pressTab, renderApp } from '../support';
import {
  advanceSteps,
  openAngerPath,
  pressGuardedButton,
} from '../support/sessionActions';

async function finishFirstSession() {
  await renderApp();
  await openAngerPath();
  await pressButton('Begin session 1');
  await advanceSteps(7);
  await pressGuardedButton('Finish');
  await pressGuardedButton('Done');
}

describe('acceptance check 3: session', () => {
  test('shows 14% on the path after session 1', async () => {
    await finishFirstSession();

    expect(screen.getByText(/1 of 7 sessions · 14%$/)).toBeVisible();
  });

  test('shows today in the streak calendar after session 1', async () => {
    await finishFirstSession();
    await pressButton('Back');
    await pressTab('Progress');

    expect(
      screen.getByLabelText(/^Streak calendar.* 1 active day/)
    ).toBeVisible();
    expect(screen.getByText(/1 session$/)).toBeVisible();
  });
});
