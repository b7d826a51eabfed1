import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { updateSettings } from '../../src/database/repositories/settings';
import { TODAY } from './builders';
import { resetAppState } from './deviceEvents';
import { settleApp } from './settleApp';
import { createTestServices } from './testServices';

/** Mounts `App`, and returns a function that stops it as if its process were killed. */
async function launchApp(services) {
  let isKilled = false;
  const database = {
    runRead: task => services.database.runRead(task),
    runWrite: task =>
      isKilled
        ? new Promise(() => undefined)
        : services.database.runWrite(task),
  };
  render(<App services={{ ...services, database }} />);
  await settleApp();
  return () => {
    isKilled = true;
    screen.unmount();
  };
}

/** Mounts the real app on real SQLite, at Home unless `isFirstRun` is set. */
export async function renderApp({
  now = `${TODAY}T18:40:00Z`,
  timeZone = undefined,
  isFirstRun = false,
  records = undefined,
  settings = undefined,
  services: serviceOverrides = {},
} = {}) {
  jest.setSystemTime(new Date(now));
  resetAppState();
  await AsyncStorage.clear();
  const services = { ...createTestServices(timeZone), ...serviceOverrides };

  if (records) await services.database.insertRecords(records);
  if (settings) {
    await services.database.runWrite(connection =>
      updateSettings(connection, settings, new Date().toISOString())
    );
  }
  if (!isFirstRun) {
    await services.flagStore.setFlag('isDisclaimerAccepted');
    await services.flagStore.setFlag('isOnboardingFinished');
  }

  let killApp = await launchApp(services);
  return {
    ...services,
    /** Kills the app, with no flush on unmount, and launches it on the same data. */
    async restartApp() {
      killApp();
      killApp = await launchApp(services);
    },
  };
}
