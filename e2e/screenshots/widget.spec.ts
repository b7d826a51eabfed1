import { captureState } from '../support/captureState';
import { setSlider } from '../support/setSlider';
import { test } from '../support/test';

const LONGEST_QUOTE_TIME = '2027-03-07T12:00:00Z';

async function openSettings(app, now?) {
  await app.openApp({ scenario: 'empty', now });
  // A pending launch query would consume an injected failure.
  await app.findText(/^Take the assessment or pick a path/).waitFor();
  await app.pressButton('Settings');
}

test('widget opacity', async ({ app, page }) => {
  await openSettings(app);
  // The `read` fault skips `widget_config`, whereas `open` fails any statement.
  await app.failNextOperation('open');
  await app.pressButton('Widget opacity');
  await app.findText('That didn’t load').waitFor();
  await captureState(page, 'widget-opacity-read-failed');

  await app.pressButton('Try again');
  await setSlider(page, 'Background opacity', 60);
  await captureState(page, 'widget-opacity', { isMainScreen: true });

  await app.failNextOperation('write');
  await app.pressButton('Done');
  await captureState(page, 'widget-opacity-save-failed');
});

test('widget with the longest quote at 5%', async ({ app, page }) => {
  await openSettings(app, LONGEST_QUOTE_TIME);
  await app.pressButton('Widget opacity');
  await setSlider(page, 'Background opacity', 5);
  await captureState(page, 'widget-opacity-minimum');
});

test('widget help', async ({ app, page }) => {
  await openSettings(app);
  await app.failNextOperation('open');
  await app.pressButton(/Widget help/);
  await app.findText('That didn’t load').waitFor();
  await captureState(page, 'widget-help-failed');

  await app.pressButton('Try again');
  await captureState(page, 'widget-help');
  await captureState(page, 'widget-help-notes', {
    scrollTarget: app.findText('Good to know'),
  });
});

for (const screenName of ['opacity', 'help']) {
  test(`widget ${screenName} while loading`, async ({ app, page }) => {
    await openSettings(app);
    await app.suspendReads();
    await app.pressButton(new RegExp(`Widget ${screenName}`));
    await captureState(page, `widget-${screenName}-loading`);
  });
}
