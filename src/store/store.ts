import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../services/types';
import { api } from './api';
import { crisisCardSlice } from './crisisCardSlice';
import { startCacheCleanupListener } from './listeners/cacheCleanupListener';
import { startReminderListener } from './listeners/reminderListener';
import { startWidgetListener } from './listeners/widgetListener';
import { localTimeSlice, readLocalTime } from './localTimeSlice';

const rootReducer = combineReducers({
  [api.reducerPath]: api.reducer,
  localTime: localTimeSlice.reducer,
  crisisCard: crisisCardSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  Services
>;

export function createStore(services: Services): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
  });
  startReminderListener(listeners.startListening);
  startWidgetListener(listeners.startListening);
  startCacheCleanupListener(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    preloadedState: { localTime: readLocalTime(services.clock) },
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks traverse every record of a restored file.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
}
