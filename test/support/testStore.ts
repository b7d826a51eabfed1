import { createFakeNotifier } from '../../dev/fakes/notifier';
import { createFakeWidgetStore } from '../../dev/fakes/widgetStore';
import { api } from '../../src/store/api';
import { createStore } from '../../src/store/store';
import { TODAY } from './builders';
import { createFakeClock } from './fakeClock';
import { createTestDatabase } from './testDatabase';

/** The app's store on real SQLite and fake time, with no screens. */
export function createTestStore() {
  jest.useFakeTimers({ now: new Date(`${TODAY}T18:40:00Z`) });
  const services = {
    database: createTestDatabase(),
    clock: createFakeClock('Europe/London'),
    flagStore: { setFlag: async () => undefined },
    notifier: createFakeNotifier(),
    widgetStore: createFakeWidgetStore(),
    fileTransfer: { deleteCachedFiles: async () => undefined },
  };
  const store = createStore(services);

  /** The module that injects the endpoint `name` must be imported. */
  function callEndpoint(name, argument) {
    const options = { subscribe: false };
    return store
      .dispatch(api.endpoints[name].initiate(argument, options))
      .unwrap();
  }

  return { store, services, callEndpoint };
}
