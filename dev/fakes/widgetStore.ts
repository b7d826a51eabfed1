import type { WidgetState } from '../../src/domain/widgetConfig';
import type { WidgetStore } from '../../src/services/types';

interface FakeWidgetStore extends WidgetStore {
  state: WidgetState | null;
}

export function createFakeWidgetStore(): FakeWidgetStore {
  const store: FakeWidgetStore = {
    state: null,
    async writeState(state) {
      store.state = state;
    },
    async clearState() {
      store.state = null;
    },
  };
  return store;
}
