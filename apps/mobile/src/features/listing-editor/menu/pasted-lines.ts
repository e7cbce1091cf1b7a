import type { MenuItem } from '@takeout/domain/listing/menu-item';
import {
  parseMenuText,
  type MenuTextItem,
  type MenuTextLine,
} from '@takeout/domain/text/menu-text';

export interface PastedLine extends MenuTextLine {
  /** The menu or an earlier line has the same name and price, so pasting twice adds nothing. */
  isDuplicate: boolean;
}

export function getItemKey({ name, priceYen }: MenuTextItem): string {
  return `${priceYen} ${name}`;
}

export function listPastedLines(menuText: string, menu: MenuItem[]): PastedLine[] {
  const itemKeys = new Set(menu.map(getItemKey));
  return parseMenuText(menuText).map((line) => {
    if (!line.item) return { ...line, isDuplicate: false };
    const isDuplicate = itemKeys.has(getItemKey(line.item));
    itemKeys.add(getItemKey(line.item));
    return { ...line, isDuplicate };
  });
}
