import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getLocalDateTime, type LocalDate } from '../domain/localDate';
import type { Clock } from '../services/types';

interface LocalTimeState {
  today: LocalDate;
  hour: number;
  timeZone: string;
}

export function readLocalTime(clock: Clock): LocalTimeState {
  const timeZone = clock.getTimeZone();
  const { date, time } = getLocalDateTime(clock.getNow(), timeZone);
  return { today: date, hour: Number(time.slice(0, 2)), timeZone };
}

export const localTimeSlice = createSlice({
  name: 'localTime',
  // `createStore` preloads the clock's values over these.
  initialState: { today: '2000-01-01', hour: 0, timeZone: 'UTC' },
  reducers: {
    clockRead(state, action: PayloadAction<LocalTimeState>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { clockRead } = localTimeSlice.actions;
