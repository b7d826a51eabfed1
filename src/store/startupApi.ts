import { updateSettings } from '../database/repositories/settings';
import type { Flags } from '../services/types';
import { api } from './api';
import { createQueryFn } from './queryFn';

const startupApi = api.injectEndpoints({
  endpoints: build => ({
    getFlags: build.query<Flags, void>({
      queryFn: createQueryFn(({ flagStore }) => flagStore.getFlags()),
      providesTags: ['Flags'],
    }),
    acceptDisclaimer: build.mutation<void, void>({
      queryFn: createQueryFn(async ({ database, flagStore, clock }) => {
        const now = clock.getNow().toISOString();
        await database.runWrite(connection =>
          updateSettings(connection, { disclaimerAcceptedAt: now }, now)
        );
        await flagStore.setFlag('isDisclaimerAccepted');
      }),
      invalidatesTags: ['Flags', 'Settings'],
    }),
    finishOnboarding: build.mutation<void, void>({
      queryFn: createQueryFn(({ flagStore }) =>
        flagStore.setFlag('isOnboardingFinished')
      ),
      invalidatesTags: ['Flags'],
    }),
  }),
});

export const {
  useGetFlagsQuery,
  useAcceptDisclaimerMutation,
  useFinishOnboardingMutation,
} = startupApi;
