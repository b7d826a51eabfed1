import type { NotificationPermission } from '../services/types';
import { api } from './api';
import { createQueryFn } from './queryFn';

export const remindersApi = api.injectEndpoints({
  endpoints: build => ({
    getNotificationPermission: build.query<NotificationPermission, void>({
      queryFn: createQueryFn(({ notifier }) => notifier.getPermission()),
      providesTags: ['NotificationPermission'],
    }),
    requestNotificationPermission: build.mutation<NotificationPermission, void>(
      {
        queryFn: createQueryFn(({ notifier }) => notifier.requestPermission()),
        invalidatesTags: ['NotificationPermission'],
      }
    ),
  }),
});

export const {
  useGetNotificationPermissionQuery,
  useRequestNotificationPermissionMutation,
} = remindersApi;
