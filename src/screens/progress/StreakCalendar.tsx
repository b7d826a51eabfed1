import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartSurface } from '../../components/common/ChartSurface';
import { InlineError } from '../../components/common/InlineError';
import { DaySummary } from '../../components/progress/DaySummary';
import { HeatMapAxes } from '../../components/progress/HeatMapAxes';
import { HeatMapCanvas } from '../../components/progress/HeatMapCanvas';
import { HeatMapPager } from '../../components/progress/HeatMapPager';
import { ACTIVITY_KINDS, type ActivityCounts } from '../../domain/activity';
import { findNearestDate, listHeatMapCells } from '../../domain/heatMap';
import { shiftLocalDate, type LocalDate } from '../../domain/localDate';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useCountActivityByDateQuery } from '../../store/progressApi';
import { useHeatMapSelection } from './useHeatMapSelection';

const PREFERRED_CELL_SIZE = 21;

// Assumed until the first layout, so that the card opens at about its final height.
const DEFAULT_WIDTH = 294;

interface Props {
  firstActiveDate: LocalDate | null;
}

/** The heat map, its pager and the summary of its selected day. */
export function StreakCalendar({ firstActiveDate }: Props): ReactNode {
  const { t } = useTranslation(['progress', 'common']);
  const { formatCalendarDate, formatRelativeDate } = useDateLabels();
  const [measuredWidth, handleLayout] = useLayoutWidth();
  const width = measuredWidth || DEFAULT_WIDTH;
  const weekCount = Math.round(width / PREFERRED_CELL_SIZE);
  const cellSize = width / weekCount;
  const { selectedDate, page, bounds, selectDate } = useHeatMapSelection(
    weekCount,
    firstActiveDate
  );
  const query = useCountActivityByDateQuery(page, {
    skip: measuredWidth === 0,
  });

  if (query.isError) {
    return (
      <InlineError
        message={t('common:readFailed.inline')}
        onRetry={query.refetch}
      />
    );
  }

  function describeDay(counts: ActivityCounts | undefined): string {
    if (firstActiveDate === null) return t('calendar.empty');
    if (!counts) {
      const isToday = selectedDate === bounds.endDate;
      return t(isToday ? 'calendar.inactiveToday' : 'calendar.inactiveDay');
    }
    return ACTIVITY_KINDS.flatMap(kind => {
      const count = counts[kind];
      return count ? t(`kinds.${kind}`, { count }) : [];
    }).join(', ');
  }

  const countsByDate = query.currentData;
  const cells = listHeatMapCells(page, countsByDate ?? {});
  const activeDayCount = cells.filter(cell => cell.level > 0).length;
  const dayTitle = formatRelativeDate(selectedDate, 'weekdayDayMonth');
  const dayDescription = countsByDate
    ? describeDay(countsByDate[selectedDate])
    : '';
  const range = t('calendar.range', {
    start: formatCalendarDate(page.startDate, 'shortDayMonth'),
    end: formatCalendarDate(page.endDate, 'shortDayMonth'),
  });

  return (
    <>
      <HeatMapAxes
        cells={cells}
        cellSize={cellSize}
        onGridLayout={handleLayout}
      >
        <ChartSurface
          summary={t('calendar.summary', { range, count: activeDayCount })}
          valueText={`${dayTitle}: ${dayDescription}`}
          onTouch={(x, y) =>
            selectDate(findNearestDate(page, x / cellSize, y / cellSize))
          }
          onStep={step => selectDate(shiftLocalDate(selectedDate, step))}
        >
          <HeatMapCanvas
            cells={cells}
            cellSize={cellSize}
            weekCount={weekCount}
            selectedDate={selectedDate}
          />
        </ChartSurface>
      </HeatMapAxes>
      {(page.startDate > bounds.startDate || page.endDate < bounds.endDate) && (
        <HeatMapPager
          label={range}
          page={page}
          weekCount={weekCount}
          bounds={bounds}
          onSelectDate={selectDate}
        />
      )}
      <DaySummary title={dayTitle} description={dayDescription} />
    </>
  );
}
