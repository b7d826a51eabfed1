import {
  getWidgetState,
  writeWidgetConfig,
} from '../database/repositories/widgetConfig';
import type { WidgetState } from '../domain/widgetConfig';
import { api } from './api';
import { createQueryFn, createReadFn } from './queryFn';

const widgetApi = api.injectEndpoints({
  endpoints: build => ({
    getWidgetState: build.query<WidgetState, void>({
      queryFn: createReadFn(getWidgetState),
      providesTags: ['WidgetConfig'],
    }),
    saveWidgetOpacity: build.mutation<void, number>({
      queryFn: createQueryFn(({ database, widgetStore, clock }, opacity) =>
        database.runWrite(async connection => {
          const config = { opacity, updatedAt: clock.getNow().toISOString() };
          await writeWidgetConfig(connection, config, 'overwrite');
          // Inside the transaction, so that a failed widget write saves nothing.
          await widgetStore.writeState(await getWidgetState(connection));
        })
      ),
      invalidatesTags: ['WidgetConfig'],
    }),
  }),
});

export const { useGetWidgetStateQuery, useSaveWidgetOpacityMutation } =
  widgetApi;
