export type ColorScheme = 'light' | 'dark';

export type AccentName =
  'blue' | 'orange' | 'gold' | 'teal' | 'violet' | 'green' | 'red' | 'neutral';

interface Accent {
  /** For text and glyphs. */
  text: string;
  /** For bars, dots and other shapes. */
  fill: string;
  /** For a background behind `text`. */
  tint: string;
}

export interface Theme {
  colorScheme: ColorScheme;
  colors: {
    background: string;
    backgroundTint: string;
    card: string;
    input: string;
    selectedSegment: string;
    border: string;
    track: string;
    text: string;
    textSecondary: string;
  };
  accents: Record<AccentName, Accent>;
  cardShadow: string;
}

const TINT_OPACITY = 0.12;

/** Appends an alpha channel to `color`, which is `#RRGGBB`. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}

function createAccent(text: string, fill = text): Accent {
  return { text, fill, tint: applyOpacity(fill, TINT_OPACITY) };
}

/** Colours that are the same in both themes. */
export const FIXED_COLORS = {
  primaryGradient: ['#236BE8', '#1553C8'],
  dangerGradient: ['#CC2A36', '#BF2431'],
  onFill: '#FFFFFF',
  backdrop: '#000000',
  trail: '#FFD98A',
} as const;

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: {
      background: '#F3F5FA',
      backgroundTint: '#DCE7FB',
      card: '#FFFFFF',
      input: '#EDF0F6',
      selectedSegment: '#FFFFFF',
      border: applyOpacity('#101A30', 0.08),
      track: applyOpacity('#101A30', 0.08),
      text: '#172033',
      textSecondary: '#545E73',
    },
    accents: {
      blue: createAccent('#0B5CD0', '#2F7AF0'),
      orange: createAccent('#AD4016', '#EB6535'),
      gold: createAccent('#875800', '#C98400'),
      teal: createAccent('#086D6A', '#0FA09A'),
      violet: createAccent('#6542CF', '#8565F0'),
      green: createAccent('#12703F', '#1FA05C'),
      red: createAccent('#B8232F', '#D9363E'),
      neutral: createAccent('#545E73'),
    },
    cardShadow: '0 8px 24px rgba(16, 26, 48, 0.06)',
  },
  dark: {
    colorScheme: 'dark',
    colors: {
      background: '#0D1016',
      backgroundTint: '#12244A',
      card: '#171B24',
      input: '#212633',
      selectedSegment: '#363E52',
      border: applyOpacity('#FFFFFF', 0.08),
      track: applyOpacity('#FFFFFF', 0.09),
      text: '#F2F4F9',
      textSecondary: '#A2ABBD',
    },
    accents: {
      blue: createAccent('#6AA5FF'),
      orange: createAccent('#FF9470'),
      gold: createAccent('#F5C45C'),
      teal: createAccent('#4CCFC4'),
      violet: createAccent('#B49BFF'),
      green: createAccent('#4ACB8A'),
      red: createAccent('#FF8585'),
      neutral: createAccent('#A2ABBD'),
    },
    cardShadow: '0 8px 24px rgba(0, 0, 0, 0.22)',
  },
};
