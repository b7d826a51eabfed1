import { screen } from '@testing-library/react-native';

import { pressButton } from '../support';
import {
  dragOpacitySlider,
  renderAppWithLauncher,
} from '../support/androidWidget';

async function editWidget(opacity) {
  const app = await renderAppWithLauncher();
  await app.launcher.openConfiguration();
  await dragOpacitySlider(opacity);
  return app;
}

test('the preview shows 20% before the widget changes', async () => {
  const { launcher } = await editWidget(20);

  expect(screen.getByTestId('widget-card')).toHaveStyle({
    backgroundColor: '#0D101633',
  });
  expect(launcher.getWidget().card.backgroundColor).toBe('#ff0D1016');
});

test('the widget background is at 20% after Done', async () => {
  const { launcher } = await editWidget(20);
  await pressButton('Done');

  expect(launcher.getWidget().card.backgroundColor).toBe('#330D1016');
});

test('the widget stays at 20% after a background update', async () => {
  const { launcher } = await editWidget(20);
  await pressButton('Done');
  await launcher.runTask('WIDGET_UPDATE');

  expect(launcher.getWidget().card.backgroundColor).toBe('#330D1016');
});
