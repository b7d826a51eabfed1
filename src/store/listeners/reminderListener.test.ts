import { createTestStore } from '../../../test/support/testStore';
import { journalApi } from '../journalApi';
import { appActivated } from '../lifecycleActions';
import { clockRead } from '../localTimeSlice';
import { settingsApi } from '../settingsApi';
import { streakApi } from '../streakApi';

const { getSettings, updateSettings } = settingsApi.endpoints;
const SAVE_ENTRY = journalApi.endpoints.saveJournalEntry.initiate({
  recordId: 'entry-1',
  form: { title: '', body: 'Walked to work.', prompt: null },
});

/** Creates a store on 8 January with no screen, and so no streak subscriber. */
async function startStore({ reminderEnabled = true } = {}) {
  const { store, services } = createTestStore();

  async function dispatchAction(action) {
    const result = await store.dispatch(action);
    await jest.advanceTimersByTimeAsync(100);
    return result;
  }

  await dispatchAction(updateSettings.initiate({ reminderEnabled }));
  await dispatchAction(getSettings.initiate());
  await dispatchAction(appActivated());
  jest.spyOn(services.notifier, 'scheduleDaily');
  return { ...services, dispatchAction };
}

test('schedules from today at launch', async () => {
  const { notifier } = await startStore();

  expect(notifier.schedule).toMatchObject({
    time: '20:00',
    startDate: '2027-01-08',
  });
});

test('schedules from tomorrow once today has a record', async () => {
  const { notifier, dispatchAction } = await startStore();
  await dispatchAction(SAVE_ENTRY);

  expect(notifier.schedule.startDate).toBe('2027-01-09');
});

test('schedules from today again when its only record is deleted', async () => {
  const { notifier, dispatchAction } = await startStore();
  await dispatchAction(SAVE_ENTRY);
  await dispatchAction(
    journalApi.endpoints.deleteJournalEntry.initiate('entry-1')
  );

  expect(notifier.schedule.startDate).toBe('2027-01-08');
});

test('schedules from the new date after midnight', async () => {
  const { notifier, dispatchAction } = await startStore();
  await dispatchAction(clockRead({ today: '2027-01-09' }));

  expect(notifier.schedule.startDate).toBe('2027-01-09');
});

test('schedules again after a time zone change', async () => {
  const { notifier, dispatchAction } = await startStore();
  await dispatchAction(clockRead({ timeZone: 'America/New_York' }));

  expect(notifier.scheduleDaily).toHaveBeenCalledTimes(1);
});

test('does not schedule again after an unrelated setting changes', async () => {
  const { notifier, dispatchAction } = await startStore();
  await dispatchAction(updateSettings.initiate({ appearance: 'dark' }));

  expect(notifier.scheduleDaily).not.toHaveBeenCalled();
});

test('cancels the schedule on activation if permission was revoked', async () => {
  const { notifier, dispatchAction } = await startStore();
  notifier.permission = 'denied';
  await dispatchAction(appActivated());

  expect(notifier.schedule).toBeNull();
});

test('saves a record although scheduling fails', async () => {
  const { notifier, dispatchAction } = await startStore();
  notifier.scheduleDaily.mockRejectedValueOnce(new Error('Scheduling failed'));
  const result = await dispatchAction(SAVE_ENTRY);

  expect(result.data.body).toBe('Walked to work.');
});

test('retries a failed run on the next activation', async () => {
  const { notifier, dispatchAction } = await startStore();
  notifier.scheduleDaily.mockRejectedValueOnce(new Error('Scheduling failed'));
  await dispatchAction(SAVE_ENTRY);
  await dispatchAction(appActivated());

  expect(notifier.schedule.startDate).toBe('2027-01-09');
});

test('retries a failed streak read on the next activation', async () => {
  const { database, notifier, dispatchAction } = await startStore();
  database.failOnce(/FROM activity_days/);
  await dispatchAction(clockRead({ today: '2027-01-09' }));
  await dispatchAction(appActivated());

  expect(notifier.schedule.startDate).toBe('2027-01-09');
});

test('applies only the latest change after the current run ends', async () => {
  const { notifier, dispatchAction } = await startStore();
  let finishRun;
  notifier.scheduleDaily.mockReturnValueOnce(
    new Promise(resolve => (finishRun = resolve))
  );
  for (const reminderTime of ['07:00', '08:00', '09:00']) {
    await dispatchAction(updateSettings.initiate({ reminderTime }));
  }
  finishRun();
  await jest.advanceTimersByTimeAsync(0);

  expect(notifier.scheduleDaily.mock.calls.map(([time]) => time)).toEqual([
    '07:00',
    '09:00',
  ]);
});

test('adds no SQL statement to a save while a screen shows the streak', async () => {
  async function listSaveStatements(reminderEnabled) {
    const { database, dispatchAction } = await startStore({ reminderEnabled });
    await dispatchAction(streakApi.endpoints.getStreak.initiate('2027-01-08'));
    database.statements.length = 0;
    await dispatchAction(SAVE_ENTRY);
    return database.statements;
  }

  expect(await listSaveStatements(true)).toEqual(
    await listSaveStatements(false)
  );
});
