import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  findNearestIndex,
  type MoodChartLayout,
  type MoodPoint,
} from '../../domain/moodChart';
import { MOODS } from '../../domain/moodEntry';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useHaptics } from '../../hooks/useHaptics';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { layoutStyles, SPACING } from '../../theme/layout';
import { MoodFace } from '../art/MoodFace';
import { ChartSurface } from '../common/ChartSurface';
import { MoodChartCanvas } from './MoodChartCanvas';
import { MoodChartTooltip } from './MoodChartTooltip';
import { MoodDateAxis } from './MoodDateAxis';
import { useMoodName } from './useMoodName';

const ROW_HEIGHT = 30;
const HEIGHT = ROW_HEIGHT * MOODS.length;

// Keeps the marker of the first and the last point inside the canvas.
const PLOT_INSET = 8;

function getMoodY(value: number): number {
  return HEIGHT - (value - 0.5) * ROW_HEIGHT;
}

interface Props {
  /** Has at least one point. */
  layout: MoodChartLayout;
  summary: string;
}

export function MoodChart({ layout, summary }: Props): ReactNode {
  const { t } = useTranslation('mood');
  const { formatDateAndTime, formatRelativeDate } = useDateLabels();
  const getMoodName = useMoodName();
  const playHaptic = useHaptics();
  const [width, handleLayout] = useLayoutWidth();
  // The selection is a position, so it lapses when the range or the entries move its point.
  const [selectedPosition, setSelectedPosition] = useState<number>();
  const plotWidth = Math.max(width - 2 * PLOT_INSET, 1);
  const points = layout.points.map(point => ({
    ...point,
    x: PLOT_INSET + point.position * plotWidth,
    y: getMoodY(point.value),
  }));
  const selectedIndex = points.findIndex(
    point => point.position === selectedPosition
  );
  const selectedPoint = points[selectedIndex];

  function describePoint({ date, value, entry }: MoodPoint): string {
    return entry
      ? `${getMoodName(entry.mood)} · ${formatDateAndTime(date, entry.at)}`
      : `${t('chart.dailyMean', { mean: value.toFixed(1) })} · ${formatRelativeDate(date)}`;
  }

  function selectPoint(index: number): void {
    const point = points[index];
    if (!point || point === selectedPoint) return;
    playHaptic('selection');
    setSelectedPosition(point.position);
  }

  function handleStep(step: number): void {
    const initialIndex = step > 0 ? 0 : points.length - 1;
    selectPoint(selectedPoint ? selectedIndex + step : initialIndex);
  }

  return (
    <View style={styles.chart}>
      <View style={styles.faces}>
        {MOODS.map(mood => (
          <MoodFace key={mood} mood={mood} size={22} />
        ))}
      </View>
      <View onLayout={handleLayout} style={layoutStyles.fill}>
        <ChartSurface
          summary={summary}
          valueText={
            selectedPoint
              ? describePoint(selectedPoint)
              : t('chart.noSelection')
          }
          onTouch={x => selectPoint(findNearestIndex(points, x))}
          onStep={handleStep}
        >
          <MoodChartCanvas
            width={width}
            height={HEIGHT}
            points={points}
            gridLineYs={MOODS.map(getMoodY)}
            selectedPoint={selectedPoint}
          />
          {selectedPoint && (
            <MoodChartTooltip
              text={describePoint(selectedPoint)}
              position={selectedPoint.position}
              bottom={HEIGHT - selectedPoint.y}
            />
          )}
        </ChartSurface>
        <View style={styles.dateAxis}>
          <MoodDateAxis columns={layout.columns} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm },
  faces: {
    height: HEIGHT,
    flexDirection: 'column-reverse',
    justifyContent: 'space-around',
  },
  dateAxis: { paddingHorizontal: PLOT_INSET },
});
