import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDatabase } from './src/database/database';
import { clock } from './src/services/clock';
import { deviceLocale } from './src/services/deviceLocale';
import { deviceLock } from './src/services/deviceLock';
import { fileTransfer } from './src/services/fileTransfer';
import { flagStore } from './src/services/flagStore';
import { createNotifier } from './src/services/notifier';
import { openSqliteConnection } from './src/services/sqliteConnection';
import { TimePicker } from './src/services/TimePicker';
import type { Services } from './src/services/types';
import { widgetStore } from './src/services/widgetStore';

const services: Services = {
  database: createDatabase(openSqliteConnection),
  flagStore,
  clock,
  deviceLocale,
  notifier: createNotifier(clock),
  fileTransfer,
  widgetStore,
  deviceLock,
  TimePicker,
};

registerRootComponent(() => createElement(App, { services }));
