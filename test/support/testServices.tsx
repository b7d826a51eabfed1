import { TextInput } from 'react-native';

import { createFakeDeviceLock } from '../../dev/fakes/deviceLock';
import { createFakeNotifier } from '../../dev/fakes/notifier';
import { createFakeWidgetStore } from '../../dev/fakes/widgetStore';
import { flagStore } from '../../src/services/flagStore';
import { createFakeClock } from './fakeClock';
import { createTestDatabase } from './testDatabase';

function FakeTimePicker({ time, label, onChange }) {
  return <TextInput aria-label={label} value={time} onChangeText={onChange} />;
}

export function createTestServices(timeZone = 'Europe/London') {
  return {
    database: createTestDatabase(),
    flagStore: { ...flagStore },
    clock: createFakeClock(timeZone),
    deviceLocale: {
      getRegionCode: () => 'GB',
      getFirstWeekday: () => 1,
      uses24HourClock: () => true,
    },
    notifier: createFakeNotifier(),
    fileTransfer: {
      shareFile: jest.fn(async () => undefined),
      pickFile: jest.fn(async () => null),
      deleteCachedFiles: jest.fn(async () => undefined),
    },
    widgetStore: createFakeWidgetStore(),
    deviceLock: createFakeDeviceLock(),
    TimePicker: FakeTimePicker,
  };
}
