import { screen } from '@testing-library/react-native';

import { createFakeNotifier } from '../../dev/fakes/notifier';
import { pressButton, pressElement, renderApp } from '../support';

test('shows the system settings message when the reminder is enabled without permission', async () => {
  await renderApp({ services: { notifier: createFakeNotifier('denied') } });
  await pressButton('Settings');
  await pressElement(screen.getByRole('switch', { name: 'Daily reminder' }));

  expect(
    screen.getByText('Notifications are off in system settings')
  ).toBeVisible();
});
