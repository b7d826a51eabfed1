import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, waitUntilIdle } from '../support';

test('a fresh install shows the disclaimer, onboarding and then an empty Home', async () => {
  await renderApp({ isFirstRun: true });
  expect(screen.getByText(/not a substitute for professional/)).toBeVisible();

  await pressButton('I understand');
  await waitUntilIdle();
  expect(screen.getByText('Find your footing')).toBeVisible();

  await pressButton('Skip');
  expect(screen.getByText('Take the assessment or pick a path')).toBeVisible();
  expect(screen.getByText('0 days · best 0')).toBeVisible();
});
