import { describe, expect, it } from 'vitest';
import {
  formatPrice,
  MAX_MENU_ITEM_COUNT,
  menuItemInputSchema,
  upsertMenuItems,
} from '../../src/listing/menu-item';
import { buildMenuItem, buildShop } from '../factories';
import { getSchemaErrors } from '../schema-errors';

describe('upsertMenuItems', () => {
  const shop = buildShop({
    menu: [buildMenuItem({ name: 'First' }), buildMenuItem({ name: 'Second' })],
  });

  it('appends new items in the order given', () => {
    const upserts = ['Third', 'Fourth'].map((name) =>
      buildMenuItem({ name, sortOrder: undefined }),
    );

    expect(upsertMenuItems(shop, upserts).map((item) => item.name)).toEqual([
      'First',
      'Second',
      'Third',
      'Fourth',
    ]);
  });

  it('keeps the index of an edited item', () => {
    const upsert = { ...shop.menu[0], name: 'Renamed', sortOrder: undefined };

    expect(upsertMenuItems(shop, [upsert]).map((item) => item.name)).toEqual(['Renamed', 'Second']);
  });

  it('refuses an item beyond the limit', () => {
    const fullShop = buildShop({
      menu: Array.from({ length: MAX_MENU_ITEM_COUNT }, () => buildMenuItem()),
    });

    expect(() => upsertMenuItems(fullShop, [buildMenuItem()])).toThrow(
      expect.objectContaining({ code: 'limit_reached' }),
    );
  });
});

it.each([
  [0, {}],
  [100_000, {}],
  [-1, { priceYen: 'out_of_range' }],
  [100_001, { priceYen: 'out_of_range' }],
  [12.5, { priceYen: 'invalid_price' }],
])('gives the price %d the errors %j', (priceYen, expectedErrors) => {
  expect(getSchemaErrors(menuItemInputSchema, { name: 'Nori bento', priceYen })).toEqual(
    expectedErrors,
  );
});

it.each([
  [0, '¥0'],
  [680, '¥680'],
  [1200, '¥1,200'],
  [100_000, '¥100,000'],
])('formats %d yen as %s', (priceYen, expected) => {
  expect(formatPrice(priceYen)).toBe(expected);
});
