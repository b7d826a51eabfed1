import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import type { HeatMapCell } from '../../domain/heatMap';
import { DAYS_PER_WEEK, type LocalDate } from '../../domain/localDate';
import { applyOpacity } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

const CELL_INSET = 1.5;
const OUTLINE_WIDTH = 2;
const CORNER_RADIUS = 5;

/** For one to four kinds of activity. */
const LEVEL_OPACITIES = [0.38, 0.6, 0.8, 1];

interface Props {
  cells: readonly HeatMapCell[];
  /** The side of a cell, including the gap around it. */
  cellSize: number;
  weekCount: number;
  selectedDate: LocalDate;
}

export function HeatMapCanvas({
  cells,
  cellSize,
  weekCount,
  selectedDate,
}: Props): ReactNode {
  const { colors, accents } = useTheme();
  const selectedCell = cells.find(cell => cell.date === selectedDate);

  function getCellColor({ level }: HeatMapCell): string {
    const opacity = LEVEL_OPACITIES[level - 1];
    return opacity ? applyOpacity(accents.blue.text, opacity) : colors.track;
  }

  function getCellBounds(
    { column, row }: HeatMapCell,
    inset: number
  ): Record<'x' | 'y' | 'width' | 'height', number> {
    const side = cellSize - 2 * inset;
    return {
      x: column * cellSize + inset,
      y: row * cellSize + inset,
      width: side,
      height: side,
    };
  }

  return (
    <Canvas
      style={{ width: cellSize * weekCount, height: cellSize * DAYS_PER_WEEK }}
    >
      {cells.map(cell => (
        <RoundedRect
          key={cell.date}
          {...getCellBounds(cell, CELL_INSET)}
          r={CORNER_RADIUS}
          color={getCellColor(cell)}
        />
      ))}
      {selectedCell && (
        <RoundedRect
          {...getCellBounds(selectedCell, OUTLINE_WIDTH / 2)}
          r={CORNER_RADIUS}
          color={colors.text}
          style="stroke"
          strokeWidth={OUTLINE_WIDTH}
        />
      )}
    </Canvas>
  );
}
