import { getWidgetState } from '../../database/repositories/widgetConfig';
import { api } from '../api';
import { dataApi } from '../dataApi';
import { appActivated } from '../lifecycleActions';
import type { StartListening } from '../store';

/** Copies the stored opacity and quote offset to the widgets, which redraws them. */
export function startWidgetListener(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      appActivated.match(action) ||
      dataApi.endpoints.restoreData.matchFulfilled(action) ||
      state.localTime.today !== previousState.localTime.today,
    async effect(_action, { extra: { database, widgetStore } }) {
      try {
        await widgetStore.writeState(await database.runRead(getWidgetState));
      } catch {
        // The widgets keep their previous state, and the next activation tries again.
      }
    },
  });

  // Android's configuration screen saves through its own store, which leaves this cache stale.
  startListening({
    actionCreator: appActivated,
    effect(_action, { dispatch }) {
      dispatch(api.util.invalidateTags(['WidgetConfig']));
    },
  });
}
