import type { SerializedError } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

export const TAG_TYPES = [
  'Activity',
  'Assessment',
  'EditorDraft',
  'FavouriteQuote',
  'Flags',
  'Journal',
  'Mood',
  'NotificationPermission',
  'Practice',
  'SessionCompletion',
  'SessionDraft',
  'Settings',
  'ThoughtRecord',
  'WidgetConfig',
] as const;

/** Each feature injects its endpoints. SQLite is the source of truth; this is its cache. */
export const api = createApi({
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: TAG_TYPES,
  endpoints: () => ({}),
});
