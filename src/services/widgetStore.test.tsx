import { ExtensionStorage } from '@bacons/apple-targets';

import { createLauncher } from '../../test/support/androidWidget';
import { createTestServices } from '../../test/support/testServices';
import { createAndroidWidgetStore, createIosWidgetStore } from './widgetStore';

jest.mock('@bacons/apple-targets');

describe('Android', () => {
  function createStoreWithLauncher() {
    const services = createTestServices();
    return {
      launcher: createLauncher(services),
      store: createAndroidWidgetStore(services.clock),
    };
  }

  test('redraws every widget after a write', async () => {
    const { launcher, store } = createStoreWithLauncher();
    await store.writeState({ opacity: 20, quoteOffset: 0 });

    expect(launcher.getWidget(1).card.backgroundColor).toBe('#330D1016');
    expect(launcher.getWidget(2).card.backgroundColor).toBe('#330D1016');
  });

  test('redraws with the default opacity after clearing', async () => {
    const { launcher, store } = createStoreWithLauncher();
    await store.writeState({ opacity: 20, quoteOffset: 0 });
    await store.clearState();

    expect(launcher.getWidget().card.backgroundColor).toBe('#ff0D1016');
  });
});

describe('iOS', () => {
  beforeEach(() => jest.clearAllMocks());

  test('writes both keys to the App Group and reloads the widget', async () => {
    await createIosWidgetStore().writeState({ opacity: 20, quoteOffset: 3 });

    expect(ExtensionStorage).toHaveBeenCalledWith(
      'group.com.footingapp.footing'
    );
    expect(ExtensionStorage.prototype.set.mock.calls).toEqual([
      ['opacity', 20],
      ['quoteOffset', 3],
    ]);
    expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
  });

  test('removes both keys and reloads the widget', async () => {
    await createIosWidgetStore().clearState();

    expect(ExtensionStorage.prototype.remove.mock.calls).toEqual([
      ['opacity'],
      ['quoteOffset'],
    ]);
    expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
  });
});
