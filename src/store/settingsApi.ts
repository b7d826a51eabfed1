import { getSettings, updateSettings } from '../database/repositories/settings';
import type { Settings } from '../domain/settings';
import { api } from './api';
import { createQueryFn, createWriteFn } from './queryFn';

export const settingsApi = api.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query<Settings, void>({
      queryFn: createQueryFn(({ database, clock }) =>
        database.runRead(connection =>
          getSettings(connection, clock.getNow().toISOString())
        )
      ),
      providesTags: ['Settings'],
    }),
    updateSettings: build.mutation<Settings, Partial<Settings>>({
      queryFn: createWriteFn((connection, changes, { timestamp }) =>
        updateSettings(connection, changes, timestamp)
      ),
      invalidatesTags: ['Settings'],
    }),
  }),
});

export const { useGetSettingsQuery, useUpdateSettingsMutation } = settingsApi;
