import { CATEGORIES } from '@takeout/domain/listing/category';
import { getCategoryTheme } from '../../src/ui/theme/category-theme';
import { DARK_THEME, LIGHT_THEME } from '../../src/ui/theme/themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TEXT_COLORS = ['text', 'secondaryText', 'accent', 'open', 'warning', 'error', 'eco'];

const TEXT_COLORS_BY_BACKGROUND = {
  background: TEXT_COLORS,
  surface: TEXT_COLORS,
  fill: TEXT_COLORS,
  accentTint: ['text', 'secondaryText', 'accent'],
  warningTint: ['warning', 'accent'],
  errorTint: ['error', 'accent'],
  ecoTint: ['text', 'eco'],
  accent: ['onAccent'],
  error: ['onError'],
  eco: ['onEco'],
  text: ['background'],
};

/** Relative luminance of "#RRGGBB", as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors: [string, string]) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_, theme) => {
  const { colors } = theme;
  const textPairs = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, textColors]) =>
    textColors.map((textColor) => [textColor, background]),
  );

  it.each(textPairs)('keeps %s readable on %s', (textColor, background) => {
    expect(getContrast(colors[textColor], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(['background', 'surface'])(
    'keeps the outline of a control visible on %s',
    (background) => {
      expect(getContrast(colors.border, colors[background])).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    },
  );

  it.each(CATEGORIES)(
    'keeps the %s glyph visible on its tint and on its solid colour',
    (category) => {
      const { glyph, tint, solid } = getCategoryTheme(category, theme);

      expect(getContrast(glyph, tint)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
      expect(getContrast(colors.onScrim, solid)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
