import './preview.css';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { TextInput } from 'react-native';

import { createDatabase } from '../../src/database/database';
import { clock } from '../../src/services/clock';
import { flagStore } from '../../src/services/flagStore';
import type { AuthenticationResult, Services } from '../../src/services/types';
import { createFakeDeviceLock } from '../fakes/deviceLock';
import { createFakeNotifier } from '../fakes/notifier';
import { createFakeWidgetStore } from '../fakes/widgetStore';
import { BrowserTimePicker } from './BrowserTimePicker';
import { browserDeviceLocale } from './deviceLocale';
import { faults, openFaultyConnection } from './faults';
import { browserFileTransfer } from './fileTransfer';
import { loadScenario } from './loadScenario';

// `lock` sets the result of the first prompt. With `scenario`, it also turns the lock on.
const LOCK_RESULTS: AuthenticationResult[] = [
  'cancelled',
  'failed',
  'unavailable',
];

async function prepareLibraries(): Promise<void> {
  // BottomSheetTextInput calls this method, which react-native-web names differently.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField,
  });
  await LoadSkiaWeb({
    locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm'),
  });
}

/** Builds the preview's services from the query parameters listed in docs/testing.md. */
export async function prepareHost(): Promise<Services> {
  const parameters = new URLSearchParams(location.search);
  const isDenied = parameters.get('notifications') === 'denied';
  const lockResult = LOCK_RESULTS.find(
    result => result === parameters.get('lock')
  );
  const services: Services = {
    database: createDatabase(openFaultyConnection),
    flagStore,
    clock,
    deviceLocale: browserDeviceLocale,
    notifier: createFakeNotifier(isDenied ? 'denied' : 'granted'),
    fileTransfer: browserFileTransfer,
    widgetStore: createFakeWidgetStore(),
    deviceLock: createFakeDeviceLock(lockResult ? [lockResult] : []),
    TimePicker: BrowserTimePicker,
  };

  await prepareLibraries();
  const scenario = parameters.get('scenario');
  if (scenario) await loadScenario(services, scenario, Boolean(lockResult));
  faults.failingOperation = parameters.get('failure');
  // Playwright sets faults in the middle of a journey.
  Object.assign(window, { faults });
  return services;
}
