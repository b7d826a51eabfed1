import { StyleSheet } from 'react-native';

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
} as const;

export const RADII = { tile: 14, field: 16, card: 24, pill: 999 } as const;

export const SIZES = { touchTarget: 44, button: 52, column: 640 } as const;

/** In milliseconds. */
export const DURATIONS = { short: 150, medium: 250, long: 400 } as const;

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** The centred content column, with the screen margin. */
  column: {
    width: '100%',
    maxWidth: SIZES.column,
    alignSelf: 'center',
    paddingHorizontal: SPACING.screen,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  /** Children at both ends, on two lines if they do not fit. */
  spacedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
