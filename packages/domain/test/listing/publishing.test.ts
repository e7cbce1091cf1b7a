import { describe, expect, it } from 'vitest';
import { assertPublishingRules, getMissingRequirements } from '../../src/listing/publishing';
import { buildShop, buildStop, buildTruck, NOON } from '../factories';

describe('getMissingRequirements', () => {
  it.each([
    ['a complete shop', buildShop(), []],
    ['a truck whose stop has not ended', buildTruck(), []],
    ['a shop without a category', buildShop({ category: null }), ['category']],
    ['a shop without a pin', buildShop({ lat: null, lng: null }), ['position']],
    ['a shop without a menu', buildShop({ menu: [] }), ['menu']],
    ['an eco box without a perk', buildShop({ ecoBox: true }), ['ecoPerk']],
    [
      'a truck whose stop has ended',
      buildTruck({ stops: [buildStop({ end: '12:00' })] }),
      ['stops'],
    ],
    [
      'a truck whose stop is cancelled',
      buildTruck({ stops: [buildStop({ isCancelled: true })] }),
      ['stops'],
    ],
  ])('for %s', (_description, listing, expected) => {
    expect(getMissingRequirements(listing, NOON)).toEqual(expected);
  });
});

describe('assertPublishingRules', () => {
  it('lets a draft stay incomplete', () => {
    const draft = buildShop({ status: 'draft', menu: [] });

    expect(() => assertPublishingRules(draft, draft, NOON)).not.toThrow();
  });

  it.each(['draft', 'hidden'])('revalidates a %s truck on the move to published', (status) => {
    const truck = buildTruck({ stops: [] });

    expect(() => assertPublishingRules({ ...truck, status }, truck, NOON)).toThrow(
      expect.objectContaining({ fields: { stops: 'required' } }),
    );
  });

  it('refuses removing the last menu item of a published listing', () => {
    const shop = buildShop();

    expect(() => assertPublishingRules(shop, { ...shop, menu: [] }, NOON)).toThrow(
      expect.objectContaining({ fields: { menu: 'required' } }),
    );
  });

  it('lets a published truck run out of stops', () => {
    const truck = buildTruck();

    expect(() => assertPublishingRules(truck, { ...truck, stops: [] }, NOON)).not.toThrow();
  });

  it('refuses publishing a suspended listing', () => {
    const shop = buildShop({ isSuspended: true });

    expect(() => assertPublishingRules({ ...shop, status: 'hidden' }, shop, NOON)).toThrow(
      expect.objectContaining({ code: 'listing_suspended' }),
    );
  });
});
