import { createDatabase } from '../../src/database/database';
import { clock } from '../../src/services/clock';
import { deviceLocale } from '../../src/services/deviceLocale';
import { deviceLock } from '../../src/services/deviceLock';
import { fileTransfer } from '../../src/services/fileTransfer';
import { flagStore } from '../../src/services/flagStore';
import { openSqliteConnection } from '../../src/services/sqliteConnection';
import { TimePicker } from '../../src/services/TimePicker';
import type { Services } from '../../src/services/types';
import { createFakeNotifier } from '../fakes/notifier';
import { createFakeWidgetStore } from '../fakes/widgetStore';

/** Expo Go has every native module except the widgets and full notification support. */
export async function prepareHost(): Promise<Services> {
  return {
    database: createDatabase(openSqliteConnection),
    flagStore,
    clock,
    deviceLocale,
    fileTransfer,
    deviceLock,
    TimePicker,
    notifier: createFakeNotifier(),
    widgetStore: createFakeWidgetStore(),
  };
}
