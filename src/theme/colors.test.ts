import { FIXED_COLORS, THEMES } from './colors';

const MIN_CONTRAST = 4.5;

function parseChannels(color) {
  return color
    .slice(1)
    .match(/../g)
    .map(hex => parseInt(hex, 16) / 255);
}

/** Returns the WCAG relative luminance of `color` drawn over `baseColor`. */
function getLuminance(color, baseColor = color) {
  const [red, green, blue, alpha = 1] = parseChannels(color);
  const base = parseChannels(baseColor);
  const linear = [red, green, blue]
    .map((channel, index) => channel * alpha + base[index] * (1 - alpha))
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * linear[0] + 0.7152 * linear[1] + 0.0722 * linear[2];
}

function getContrast(textColor, surfaceColor, baseColor?) {
  const luminances = [
    getLuminance(textColor),
    getLuminance(surfaceColor, baseColor),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(THEMES))(
  '$colorScheme theme',
  ({ colors, accents }) => {
    const textColors = [
      ['text', colors.text],
      ['textSecondary', colors.textSecondary],
      ...Object.entries(accents).map(([name, accent]) => [name, accent.text]),
    ];

    test.each(textColors)('%s contrasts with every surface', (_name, color) => {
      const surfaces = [
        colors.background,
        colors.backgroundTint,
        colors.card,
        colors.input,
      ];
      const contrasts = surfaces.map(surface => getContrast(color, surface));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    test.each(Object.entries(accents))(
      '%s contrasts with its tint',
      (_name, { text, tint }) => {
        const contrasts = [colors.background, colors.card].map(base =>
          getContrast(text, tint, base)
        );

        expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
      }
    );
  }
);

test.each([...FIXED_COLORS.primaryGradient, ...FIXED_COLORS.dangerGradient])(
  'button text contrasts with %s',
  fillColor => {
    expect(getContrast(FIXED_COLORS.onFill, fillColor)).toBeGreaterThanOrEqual(
      MIN_CONTRAST
    );
  }
);
