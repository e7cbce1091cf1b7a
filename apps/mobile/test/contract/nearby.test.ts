import type { NearbyQuery } from '@takeout/domain/nearby/nearby-query';
import { buildStop, getPointNorthOf, SHIBUYA } from '@takeout/domain/test/factories';
import { describe, expect, it } from 'vitest';
import { BACKENDS } from './backends';
import { KARAAGE, publishShop, publishTruck } from './listing-fixtures';

describe.each(BACKENDS)('nearby listings on the $name', ({ setUp }) => {
  async function setUpWithListings() {
    const { guest, signIn } = await setUp();
    const owner = await signIn();
    await publishShop(owner, {
      name: 'Sushi Minato',
      category: 'sushi',
      hours: {},
      ...getPointNorthOf(SHIBUYA, 2500),
    });
    await publishTruck(owner, buildStop(getPointNorthOf(SHIBUYA, 1000)));
    await publishShop(owner, {
      ecoBox: true,
      ecoPerk: '10% off',
      ...getPointNorthOf(SHIBUYA, 400),
    });
    return guest;
  }

  it('lists shops and trucks nearest first, with their distances', async () => {
    const guest = await setUpWithListings();

    const { items } = await guest.listNearby(SHIBUYA);

    expect(items).toMatchObject([
      { name: 'Corner Bento', distanceMeters: 400, firstMenuItem: KARAAGE },
      { name: 'Spice Wagon', distanceMeters: 1000 },
      { name: 'Sushi Minato', distanceMeters: 2500 },
    ]);
  });

  it.each<[Partial<NearbyQuery>, string[]]>([
    [{ radiusKm: 1 }, ['Corner Bento', 'Spice Wagon']],
    [{ categories: ['sushi', 'curry'] }, ['Spice Wagon', 'Sushi Minato']],
    [{ ecoBox: true }, ['Corner Bento']],
    [{ type: 'truck' }, ['Spice Wagon']],
    [{ openNow: true }, ['Corner Bento', 'Spice Wagon']],
    [{ q: 'ＳＵＳＨＩ minato' }, ['Sushi Minato']],
  ])('filters by %j', async (filters, expectedNames) => {
    const guest = await setUpWithListings();

    const { items } = await guest.listNearby({ ...SHIBUYA, ...filters });

    expect(items.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('names the menu item that matches the search text', async () => {
    const guest = await setUpWithListings();

    const { items } = await guest.listNearby({ ...SHIBUYA, q: 'karaage' });

    expect(items[0].matchedMenuItem).toEqual(KARAAGE);
  });

  it('continues from the cursor', async () => {
    const guest = await setUpWithListings();
    const { nextCursor } = await guest.listNearby({ ...SHIBUYA, limit: 2 });

    const page = await guest.listNearby({ ...SHIBUYA, limit: 2, cursor: nextCursor ?? undefined });

    expect(page).toMatchObject({ items: [{ name: 'Sushi Minato' }], nextCursor: null });
  });
});
