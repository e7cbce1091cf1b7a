import { CATEGORY_STYLES } from '@takeout/domain/listing/category';
import type { ListingPinSpec } from '../../src/ui/pin-specs';
import { LIGHT_COLORS } from '../../src/ui/theme/colors';
import { drawSymbol } from './material-symbols';

// Pins are drawn on a 48 × 48 grid.
const { surface, text, eco } = LIGHT_COLORS;
const OUTLINE = `stroke="${surface}" stroke-width="2" filter="url(#shadow)"`;

export const SHADOW_FILTER = `<filter id="shadow" x="-30%" y="-30%" width="160%" height="160%"><feDropShadow dx="0" dy="1" stdDeviation="1.2" flood-opacity="0.35"/></filter>`;

export function drawListingPin({ category, type, ecoBox }: ListingPinSpec): string {
  const { color, icon } = CATEGORY_STYLES[category ?? 'other'];
  const body = `<rect x="7" y="7" width="34" height="34" rx="${type === 'shop' ? 17 : 9}" fill="${color}" ${OUTLINE}/>`;
  const glyph = drawSymbol(`${icon}-fill`, { centerX: 24, centerY: 24, size: 21, color: surface });
  if (!ecoBox) return body + glyph;
  const badge = `<circle cx="38.5" cy="9.5" r="7.5" fill="${eco}" stroke="${surface}" stroke-width="1.5"/>`;
  const leaf = drawSymbol('nest_eco_leaf-fill', {
    centerX: 38.5,
    centerY: 9.5,
    size: 12,
    color: surface,
  });
  return body + glyph + badge + leaf;
}

/** From 10 on, `count` is a lower bound. */
export function drawClusterPin(count: number): string {
  const label = count < 10 ? `${count}` : `${count}+`;
  const fontSize = 19 - label.length * 2;
  return `<circle cx="24" cy="24" r="${count < 10 ? 17 : 19}" fill="${text}" ${OUTLINE}/>
    <text x="24" y="${24 + fontSize * 0.37}" text-anchor="middle" font-family="Noto Sans CJK JP, sans-serif" font-weight="700" font-size="${fontSize}" fill="${surface}">${label}</text>`;
}
