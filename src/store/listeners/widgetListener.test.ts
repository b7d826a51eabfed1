import { createFakeWidgetStore } from '../../../dev/fakes/widgetStore';
import { buildUserRecords } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { updateSettings } from '../../database/repositories/settings';
import { writeWidgetConfig } from '../../database/repositories/widgetConfig';
import { dataApi } from '../dataApi';
import { appActivated } from '../lifecycleActions';
import { clockRead } from '../localTimeSlice';
import { createStore } from '../store';

const NOW = '2027-01-08T18:40:00.000Z';

beforeEach(() => jest.useFakeTimers());

function createListeningStore() {
  const database = createTestDatabase();
  const widgetStore = createFakeWidgetStore();
  const store = createStore({
    database,
    widgetStore,
    clock: { getNow: () => new Date(NOW), getTimeZone: () => 'UTC' },
    fileTransfer: { deleteCachedFiles: async () => undefined },
  });
  async function dispatchAction(action) {
    await store.dispatch(action);
    await jest.runOnlyPendingTimersAsync();
  }
  return { database, widgetStore, dispatchAction };
}

test('writes the stored opacity and quoteOffset on activation', async () => {
  const { database, widgetStore, dispatchAction } = createListeningStore();
  await database.runWrite(async connection => {
    await updateSettings(connection, { quoteOffset: 3 }, NOW);
    await writeWidgetConfig(
      connection,
      { opacity: 20, updatedAt: NOW },
      'overwrite'
    );
  });
  await dispatchAction(appActivated());

  expect(widgetStore.state).toEqual({ opacity: 20, quoteOffset: 3 });
});

test('writes when the date changes', async () => {
  const { widgetStore, dispatchAction } = createListeningStore();
  await dispatchAction(
    clockRead({ today: '2027-01-09', hour: 0, timeZone: 'UTC' })
  );

  expect(widgetStore.state).toEqual({ opacity: 100, quoteOffset: 0 });
});

test('does not write when only the hour changes', async () => {
  const { widgetStore, dispatchAction } = createListeningStore();
  await dispatchAction(
    clockRead({ today: '2027-01-08', hour: 19, timeZone: 'UTC' })
  );

  expect(widgetStore.state).toBeNull();
});

test('writes the restored opacity after a restore', async () => {
  const { widgetStore, dispatchAction } = createListeningStore();
  await dispatchAction(
    dataApi.endpoints.restoreData.initiate({
      ...buildUserRecords({}),
      settings: { activePathId: null },
      widgetConfig: { opacity: 35, updatedAt: NOW },
    })
  );

  expect(widgetStore.state).toEqual({ opacity: 35, quoteOffset: 0 });
});

test('does not write after a failed read', async () => {
  const { database, widgetStore, dispatchAction } = createListeningStore();
  database.failOnce(/FROM widget_config/);
  await dispatchAction(appActivated());

  expect(widgetStore.state).toBeNull();
});

test('repeats a failed write on the next activation', async () => {
  const { widgetStore, dispatchAction } = createListeningStore();
  jest
    .spyOn(widgetStore, 'writeState')
    .mockRejectedValueOnce(new Error('Write failed'));
  await dispatchAction(appActivated());
  await dispatchAction(appActivated());

  expect(widgetStore.state).toEqual({ opacity: 100, quoteOffset: 0 });
});
