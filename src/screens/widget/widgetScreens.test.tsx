import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { changeAppState, pressButton, renderApp } from '../../../test/support';
import { dragOpacitySlider } from '../../../test/support/androidWidget';

const SELECT_OPACITY = 'SELECT opacity FROM widget_config';

async function openSettings() {
  const app = await renderApp();
  await pressButton('Settings');
  return app;
}

describe('opacity', () => {
  async function selectOpacity(opacity) {
    const app = await openSettings();
    await pressButton('Widget opacity');
    await dragOpacitySlider(opacity);
    return app;
  }

  function failWidgetWrite({ widgetStore }) {
    jest
      .spyOn(widgetStore, 'writeState')
      .mockRejectedValueOnce(new Error('Write failed'));
  }

  function failDatabaseWrite({ database }) {
    database.failOnce(/INTO widget_config/);
  }

  test('Done updates the widget store and returns to Settings', async () => {
    const { widgetStore } = await selectOpacity(5);
    await pressButton('Done');

    expect(widgetStore.state).toEqual({ opacity: 5, quoteOffset: 0 });
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('Done keeps the stored opacity when the slider was not moved', async () => {
    const { database, restartApp } = await selectOpacity(35);
    await pressButton('Done');
    await restartApp();
    await pressButton('Settings');
    await pressButton('Widget opacity');
    await pressButton('Done');

    expect(await database.selectRows(SELECT_OPACITY)).toEqual([
      { opacity: 35 },
    ]);
  });

  test('keeps an unsaved opacity on return to the foreground', async () => {
    await selectOpacity(35);
    await changeAppState('active');

    expect(screen.getByText('35%')).toBeVisible();
  });

  test.each([
    ['widget', failWidgetWrite],
    ['database', failDatabaseWrite],
  ])('saves on retry after a failed %s write', async (_name, failWrite) => {
    const app = await selectOpacity(35);
    failWrite(app);
    await pressButton('Done');
    expect(
      screen.getByText('That didn’t save. Your setting is still here.')
    ).toBeVisible();

    await pressButton('Try again');
    expect(app.widgetStore.state.opacity).toBe(35);
  });

  test('leaves the database unchanged after a failed widget write', async () => {
    const app = await selectOpacity(35);
    failWidgetWrite(app);
    await pressButton('Done');

    expect(await app.database.selectRows(SELECT_OPACITY)).toEqual([]);
  });

  test('offers a retry instead of Done after a failed read', async () => {
    const { database } = await openSettings();
    database.failOnce(/FROM widget_config/);
    await pressButton('Widget opacity');
    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();

    await pressButton('Try again');
    expect(screen.getByText('100%')).toBeVisible();
  });
});

describe('help', () => {
  test('gives the steps for this platform', async () => {
    await openSettings();
    await pressButton(/Widget help/);

    const expectedStep = {
      android: /^Tap Widgets/,
      ios: /^Tap Edit, then Add Widget/,
    }[Platform.OS];
    expect(screen.getByText(expectedStep)).toBeVisible();
  });

  test('previews the opacity saved from its button', async () => {
    await openSettings();
    await pressButton(/Widget help/);
    await pressButton('Change the background');
    await dragOpacitySlider(35);
    await pressButton('Done');

    expect(
      screen.getByLabelText(/^The widget with its background at 35%/)
    ).toBeVisible();
  });
});
