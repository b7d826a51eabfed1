import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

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
import {
  createAndroidWidgetStore,
  createIosWidgetStore,
} from './src/services/widgetStore';
import { registerAndroidWidget } from './src/widget/registerAndroidWidget';

const isAndroid = Platform.OS === 'android';

// Android also runs this file for background widget updates, so it must do no I/O.
const services: Services = {
  database: createDatabase(openSqliteConnection),
  flagStore,
  clock,
  deviceLocale,
  notifier: createNotifier(clock),
  fileTransfer,
  widgetStore: isAndroid
    ? createAndroidWidgetStore(clock)
    : createIosWidgetStore(),
  deviceLock,
  TimePicker,
};

registerRootComponent(() => createElement(App, { services }));
if (isAndroid) registerAndroidWidget(services);
