import { CATEGORY_STYLES, type Category } from '@takeout/domain/listing/category';
import type { IconName } from '../icon';
import type { Theme } from './themes';

interface CategoryTheme {
  icon: IconName;
  /** A background for a white glyph. */
  solid: string;
  /** The glyph's colour on `tint` or on the screen's background. */
  glyph: string;
  tint: string;
}

/** Mixes two "#RRGGBB" colours. A `ratio` of 0 gives `base` and 1 gives `overlay`. */
function mixColors(base: string, overlay: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
    return Math.round(readChannel(base) * (1 - ratio) + readChannel(overlay) * ratio);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** A draft without a category is drawn as "other". */
export function getCategoryTheme(
  category: Category | null,
  { isDark, colors }: Theme,
): CategoryTheme {
  const { color, icon } = CATEGORY_STYLES[category ?? 'other'];
  return {
    icon: `${icon}-fill`,
    solid: color,
    glyph: isDark ? mixColors(color, colors.onScrim, 0.48) : color,
    tint: mixColors(colors.background, color, isDark ? 0.28 : 0.13),
  };
}
