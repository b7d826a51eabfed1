import { screen } from '@testing-library/react-native';

import { createSampleRecords } from '../../dev/scenarios/sample';
import {
  enterText,
  pressButton,
  pressCheckbox,
  pressTab,
  renderApp,
  TODAY,
  waitUntilIdle,
} from '../support';

function renderSampleApp() {
  return renderApp({
    records: createSampleRecords(
      new Date(`${TODAY}T12:00:00Z`),
      'Europe/London'
    ),
    settings: { activePathId: 'anger', reminderEnabled: true },
  });
}

async function mountEveryTab() {
  for (const tab of ['Paths', 'Thoughts', 'Journal', 'Progress', 'Home']) {
    await pressTab(tab);
  }
}

async function recordStatements({ database }, action) {
  await waitUntilIdle();
  database.statements.length = 0;
  await action();
  await waitUntilIdle();
  return database.statements;
}

test('runs at most 15 statements from launch to Home', async () => {
  const app = await renderSampleApp();
  const statements = await recordStatements(app, app.restartApp);

  expect(screen.getByLabelText(/^Current streak 12 days/)).toBeVisible();
  expect(statements.length).toBeLessThanOrEqual(15);
});

test('runs at most 20 statements for a journal save and its refetches', async () => {
  const app = await renderSampleApp();
  await mountEveryTab();
  await pressButton('Write');
  await enterText('Entry', 'Text');
  const statements = await recordStatements(app, () => pressButton('Save'));

  expect(statements.join()).toContain('INSERT INTO journal_entries');
  expect(statements.length).toBeLessThanOrEqual(20);
});

test('runs at most 20 statements for a thought record save and its refetches', async () => {
  const app = await renderSampleApp();
  await mountEveryTab();
  await pressButton('Reframe');
  for (const label of ['Situation', 'Automatic thought', 'Balanced thought']) {
    await enterText(label, 'Text');
  }
  await pressCheckbox('Angry');
  const statements = await recordStatements(app, () => pressButton('Complete'));

  expect(statements.join()).toContain('INSERT INTO thought_records');
  expect(statements.length).toBeLessThanOrEqual(20);
});
