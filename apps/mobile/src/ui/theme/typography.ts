import { Platform, type TextStyle } from 'react-native';

/** An Android phone set to English would otherwise draw kanji with Chinese glyph forms. */
export const FONT_FAMILY = Platform.select({ ios: 'System', default: 'Noto Sans JP' });

export const TEXT_VARIANTS = {
  title: { fontSize: 28, lineHeight: 37, fontWeight: '700' },
  heading: { fontSize: 22, lineHeight: 30, fontWeight: '700' },
  section: { fontSize: 19, lineHeight: 26, fontWeight: '700' },
  name: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  meta: { fontSize: 14, lineHeight: 21, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Layouts hold up to this system font scale. iOS offers more than 3. */
export const MAX_FONT_SCALE = 2;

/** For bars and tiles, which would otherwise leave little room for the content. */
export const MAX_COMPACT_FONT_SCALE = 1.4;
