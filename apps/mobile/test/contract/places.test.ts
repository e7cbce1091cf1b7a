import { SHIBUYA } from '@takeout/domain/test/factories';
import { describe, expect, it } from 'vitest';
import { createPlaceServices } from '../../src/services/api/place-services';
import { BACKENDS } from './backends';
import { publishShop } from './listing-fixtures';

describe.each(BACKENDS)('places on the $name', ({ setUp }) => {
  it('finds a station without a reference point', async () => {
    const { geocoder } = createPlaceServices(await setUp());

    const places = await geocoder.search('渋谷駅', undefined, undefined, 1);

    expect(places).toMatchObject([{ name: '渋谷駅', city: '東京都渋谷区', placeType: 'station' }]);
  });

  it('names the area of a position', async () => {
    const { reverseGeocoder } = createPlaceServices(await setUp());

    expect(await reverseGeocoder.lookup(SHIBUYA.lat, SHIBUYA.lng)).toMatch(/^東京都渋谷区/);
  });

  it('has no address for a position at sea', async () => {
    const { reverseGeocoder } = createPlaceServices(await setUp());

    expect(await reverseGeocoder.lookup(30, 150)).toBeNull();
  });

  it('suggests a published shop', async () => {
    const backend = await setUp();
    await publishShop(await backend.signIn(), { address: '渋谷区道玄坂2丁目' });
    const { placeLookup } = createPlaceServices(backend);

    const suggestions = await placeLookup.suggest('corner', SHIBUYA.lat, SHIBUYA.lng);

    expect(suggestions).toEqual([
      { name: 'Corner Bento', address: '渋谷区道玄坂2丁目', ...SHIBUYA },
    ]);
  });
});
