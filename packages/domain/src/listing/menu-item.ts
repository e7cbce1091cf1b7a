import { z } from 'zod';
import { ApiError } from '../api/api-error';
import { idSchema } from '../api/common-schemas';
import { createNullableTextSchema, createRequiredTextSchema } from '../text/text-schemas';

export const MAX_MENU_ITEM_COUNT = 200;
export const MAX_MENU_ITEM_NAME_LENGTH = 60;
export const MAX_MENU_ITEM_NOTE_LENGTH = 200;
export const MAX_PRICE_YEN = 100_000;
const MAX_SORT_ORDER = 1_000_000;

export const menuItemSchema = z.object({
  id: z.string(),
  listingId: z.string(),
  name: z.string(),
  priceYen: z.number(),
  note: z.string().nullable(),
  sortOrder: z.number(),
});

export type MenuItem = z.infer<typeof menuItemSchema>;

export const priceYenSchema = z
  .int('invalid_price')
  .min(0, 'out_of_range')
  .max(MAX_PRICE_YEN, 'out_of_range');

/** Without `sortOrder`, an existing item keeps its position and a new item goes last. */
export const menuItemInputSchema = z.object({
  name: createRequiredTextSchema(MAX_MENU_ITEM_NAME_LENGTH),
  priceYen: priceYenSchema,
  note: createNullableTextSchema(MAX_MENU_ITEM_NOTE_LENGTH).default(null),
  sortOrder: z.int().min(0, 'out_of_range').max(MAX_SORT_ORDER, 'out_of_range').optional(),
});

export type MenuItemInput = z.input<typeof menuItemInputSchema>;

const menuItemUpsertSchema = menuItemInputSchema.extend({ id: idSchema });

export const menuPatchSchema = z.object({
  items: z
    .array(menuItemUpsertSchema)
    .max(MAX_MENU_ITEM_COUNT, 'too_many')
    .refine((items) => new Set(items.map((item) => item.id)).size === items.length, 'duplicate'),
});

export type MenuPatch = z.input<typeof menuPatchSchema>;

/** Returns the whole menu, in order, after inserting or replacing each of `upserts`. */
export function upsertMenuItems(
  listing: { id: string; menu: MenuItem[] },
  upserts: z.output<typeof menuItemUpsertSchema>[],
): MenuItem[] {
  const itemsById = new Map(listing.menu.map((item) => [item.id, item]));
  let lastSortOrder = Math.max(-1, ...listing.menu.map((item) => item.sortOrder));
  for (const upsert of upserts) {
    const sortOrder = upsert.sortOrder ?? itemsById.get(upsert.id)?.sortOrder ?? lastSortOrder + 1;
    lastSortOrder = Math.max(lastSortOrder, sortOrder);
    itemsById.set(upsert.id, { ...upsert, listingId: listing.id, sortOrder });
  }
  if (itemsById.size > MAX_MENU_ITEM_COUNT) {
    throw new ApiError(
      'limit_reached',
      `A menu holds at most ${MAX_MENU_ITEM_COUNT} items, received ${itemsById.size}`,
      { fields: { menu: 'too_many' } },
    );
  }
  return [...itemsById.values()].sort(
    (left, right) => left.sortOrder - right.sortOrder || (left.id < right.id ? -1 : 1),
  );
}

/** Formats 1200 as "¥1,200". */
export function formatPrice(priceYen: number): string {
  return `¥${String(priceYen).replace(/\B(?=(\d{3})+$)/g, ',')}`;
}
