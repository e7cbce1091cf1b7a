import type { Locale } from '@takeout/domain/account/user';
import type { Category } from '@takeout/domain/listing/category';
import type { MenuItem } from '@takeout/domain/listing/menu-item';
import { DISHES } from './dishes';
import { createSeedId } from './seed-ids';

interface SeedMenuOptions {
  listingId: string;
  category: Category;
  locale: Locale;
  /** Selects the leading dish, so that listings of one category differ. */
  variantIndex: number;
}

export function buildSeedMenu({
  listingId,
  category,
  locale,
  variantIndex,
}: SeedMenuOptions): MenuItem[] {
  const mainDishes = DISHES[category].slice(0, -1);
  const leadIndex = variantIndex % mainDishes.length;
  const dishes = [...mainDishes.slice(leadIndex), ...mainDishes.slice(0, leadIndex)].slice(0, 4);
  return [...dishes, ...DISHES[category].slice(-1)].map((dish, sortOrder) => ({
    id: createSeedId(`${listingId} menu item ${sortOrder}`),
    listingId,
    name: dish.name[locale],
    priceYen: dish.priceYen,
    note: dish.note?.[locale] ?? null,
    sortOrder,
  }));
}
