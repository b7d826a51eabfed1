import { checkAccessibility } from '../support/accessibility';
import { expect, test } from '../support/test';

async function dragSheetDown(page) {
  const { x, y, width } = await page.getByRole('dialog').boundingBox();
  const centerX = x + width / 2;
  const handleY = y - 12;
  await page.mouse.move(centerX, handleY);
  await page.mouse.down();
  await page.mouse.move(centerX, page.viewportSize().height - 1, { steps: 12 });
  await page.mouse.up();
}

test('keeps the note when the sheet is dragged down or its backdrop is tapped', async ({
  app,
  page,
}) => {
  const noteField = app.findControl('textbox', 'Note');
  await app.openApp({ scenario: 'empty' });
  await app.pressButton('Low');
  await app.waitForSheet();
  await checkAccessibility(page, 'the check-in sheet');
  await noteField.fill('Before the drag');
  await dragSheetDown(page);
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.pressButton('Check in');
  await app.waitForSheet();
  await expect(noteField).toHaveValue('Before the drag');
  await noteField.fill('Before the backdrop');
  await page.mouse.click(20, 20);
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.restartApp();
  await app.pressButton('Finish your unsaved check-in');
  await expect(noteField).toHaveValue('Before the backdrop');
});

test('keeps Save in view when the window shrinks under the sheet', async ({
  app,
  page,
}) => {
  await app.openApp({ scenario: 'empty' });
  await app.pressButton('Low');
  await app.waitForSheet();
  await page.setViewportSize({ width: 390, height: 420 });

  await expect(app.findControl('button', 'Save check-in')).toBeInViewport({
    ratio: 1,
  });
});

test('checks in with two taps on a small screen, and finds it in Progress', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openApp({ scenario: 'sample' });
  await app.pressButton('Great');
  await expect(app.findControl('button', 'Save check-in')).toBeInViewport({
    ratio: 1,
  });
  await app.pressButton('Save check-in');

  await app.pressTab('Progress');
  await expect(app.findText('2 check-ins')).toBeVisible();
  await app
    .findControl('slider', /^Streak calendar/)
    .click({ position: { x: 220, y: 8 } });
  await expect(app.findText('Monday 4 January')).toBeVisible();
  await checkAccessibility(page, 'Activity');

  await app.pressTab('Mood');
  await app
    .findControl('slider', /^Mood chart/)
    .click({ position: { x: 210, y: 60 } });
  await expect(page.getByText(/^Great · Today/)).toBeVisible();
  await checkAccessibility(page, 'Mood');
});
