import {
  countRowsByTable,
  editFixture,
  FIXTURE_TEXT,
  readAllData,
  restoreText,
} from '../../test/support/exportFiles';
import { createTestDatabase } from '../../test/support/testDatabase';
import { updateSettings } from './repositories/settings';
import { writeWidgetConfig } from './repositories/widgetConfig';

async function restoreAndRead(text, database = createTestDatabase()) {
  await restoreText(database, text);
  return readAllData(database);
}

test('restores every record of the frozen version 1 export', async () => {
  const { schemaVersion, settings, ...records } = JSON.parse(FIXTURE_TEXT);

  expect(await restoreAndRead(FIXTURE_TEXT)).toMatchObject(records);
});

test('fills every table from the frozen version 1 export', async () => {
  const database = createTestDatabase();
  await restoreText(database, FIXTURE_TEXT);

  expect(Object.values(await countRowsByTable(database))).not.toContain(0);
});

test('fills an unset active path', async () => {
  const { settings } = await restoreAndRead(FIXTURE_TEXT);

  expect(settings.activePathId).toBe('anger');
});

test('keeps the stored active path', async () => {
  const database = createTestDatabase();
  await database.runWrite(connection =>
    updateSettings(
      connection,
      { activePathId: 'anxiety' },
      '2026-01-01T00:00:00.000Z'
    )
  );
  const { settings } = await restoreAndRead(FIXTURE_TEXT, database);

  expect(settings.activePathId).toBe('anxiety');
});

test('keeps the stored reminder, lock and appearance settings', async () => {
  const { settings } = await restoreAndRead(FIXTURE_TEXT);

  expect(settings).toMatchObject({
    reminderEnabled: false,
    reminderTime: '20:00',
    lockEnabled: false,
    appearance: 'system',
  });
});

test('keeps a newer stored widget config', async () => {
  const database = createTestDatabase();
  const config = { opacity: 20, updatedAt: '2027-01-08T00:00:00.000Z' };
  await database.runWrite(connection =>
    writeWidgetConfig(connection, config, 'overwrite')
  );
  const { widgetConfig } = await restoreAndRead(FIXTURE_TEXT, database);

  expect(widgetConfig.opacity).toBe(20);
});

test('recomputes activity days instead of reading them from the file', async () => {
  const text = editFixture(
    ['activityDays'],
    [{ date: '2020-01-01', kinds: ['mood'] }]
  );
  const { activityDays } = await restoreAndRead(text);

  expect(activityDays.map(day => day.date)).toEqual([
    '2027-01-05',
    '2027-01-06',
    '2027-01-07',
    '2027-01-08',
  ]);
});
