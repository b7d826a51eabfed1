import { useState } from 'react';

import {
  clampDate,
  getHeatMapPage,
  type DateRange,
} from '../../domain/heatMap';
import type { LocalDate } from '../../domain/localDate';
import { useHaptics } from '../../hooks/useHaptics';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';

interface HeatMapSelection {
  selectedDate: LocalDate;
  /** The page that contains `selectedDate`. */
  page: DateRange;
  /** From the page of the first active date to today. */
  bounds: DateRange;
  /** Clamps `date` to `bounds`. */
  selectDate(date: LocalDate): void;
}

export function useHeatMapSelection(
  weekCount: number,
  firstActiveDate: LocalDate | null
): HeatMapSelection {
  const today = useToday();
  const { deviceLocale } = useServices();
  const playHaptic = useHaptics();
  // `null` selects today, and follows it past midnight.
  const [requestedDate, setRequestedDate] = useState<LocalDate | null>(null);

  const grid = {
    today,
    weekCount,
    firstWeekday: deviceLocale.getFirstWeekday(),
  };
  const { startDate } = getHeatMapPage(grid, firstActiveDate ?? today);
  const bounds = { startDate, endDate: today };
  const selectedDate = clampDate(requestedDate ?? today, bounds);

  function selectDate(date: LocalDate): void {
    if (clampDate(date, bounds) === selectedDate) return;
    playHaptic('selection');
    setRequestedDate(date < today ? date : null);
  }

  return {
    selectedDate,
    page: getHeatMapPage(grid, selectedDate),
    bounds,
    selectDate,
  };
}
