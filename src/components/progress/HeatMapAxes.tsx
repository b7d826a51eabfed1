import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { listMonthStarts, type HeatMapCell } from '../../domain/heatMap';
import { DAYS_PER_WEEK } from '../../domain/localDate';
import { formatDate } from '../../locales/formatDate';
import { layoutStyles } from '../../theme/layout';
import { ChartLabel } from '../common/ChartLabel';

const AXIS_SIZE = 18;

interface Props {
  cells: readonly HeatMapCell[];
  cellSize: number;
  /** Reports the space that is left for `children`. */
  onGridLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

/** Puts month labels above a heat map's grid, and weekday labels beside it. */
export function HeatMapAxes({
  cells,
  cellSize,
  onGridLayout,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.weekdays}>
        {cells.slice(0, DAYS_PER_WEEK).map(({ date }) => (
          <View key={date} style={[styles.weekday, { height: cellSize }]}>
            <ChartLabel>{formatDate(date, 'weekdayInitial')}</ChartLabel>
          </View>
        ))}
      </View>
      <View onLayout={onGridLayout} style={layoutStyles.fill}>
        <View aria-hidden style={styles.months}>
          {listMonthStarts(cells).map(({ date, column }) => (
            <ChartLabel
              key={date}
              style={[styles.month, { left: column * cellSize }]}
            >
              {formatDate(date, 'shortMonth')}
            </ChartLabel>
          ))}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  weekdays: { width: AXIS_SIZE, paddingTop: AXIS_SIZE },
  weekday: { width: 12, alignItems: 'center', justifyContent: 'center' },
  months: { height: AXIS_SIZE },
  month: { position: 'absolute', width: 30, paddingLeft: 1 },
});
