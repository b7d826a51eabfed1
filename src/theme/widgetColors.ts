import { applyOpacity } from './colors';

/** A widget lies on the wallpaper, so it is the same in both themes. */
export const WIDGET_COLORS = {
  card: '#0D1016',
  quoteText: '#FFFFFF',
  authorText: '#FFD98A',
  backdropStart: '#1F2A6B',
  backdropEnd: '#7A4A8F',
  /** Follows the two backdrop colours in the preview's sample wallpaper. */
  wallpaperEnd: '#E8905C',
} as const;

/** Keeps the text readable on a pale wallpaper when the card is nearly transparent. */
export const WIDGET_TEXT_SHADOW = {
  textShadowColor: '#000000',
  textShadowRadius: 2,
  textShadowOffset: { width: 0, height: 1 },
} as const;

export function getWidgetCardColor(opacityPercent: number): string {
  return applyOpacity(WIDGET_COLORS.card, opacityPercent / 100);
}
