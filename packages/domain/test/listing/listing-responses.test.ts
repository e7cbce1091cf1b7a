import { expect, it } from 'vitest';
import { toListingDetail, toListingSummary } from '../../src/listing/listing-responses';
import { buildShop, buildStop, buildTruck, NOON, SHIBUYA } from '../factories';

it('keeps the closures from yesterday on in a summary', () => {
  const shop = buildShop({ closures: ['2027-01-10', '2027-01-11', '2027-06-01'] });

  expect(toListingSummary(shop, NOON).closures).toEqual(['2027-01-11', '2027-06-01']);
});

it('keeps the stops of today and the next seven days in a summary', () => {
  const truck = buildTruck({
    stops: ['2027-01-11', '2027-01-12', '2027-01-19', '2027-01-20'].map((date) =>
      buildStop({ date }),
    ),
  });

  expect(toListingSummary(truck, NOON).stops.map((stop) => stop.date)).toEqual([
    '2027-01-12',
    '2027-01-19',
  ]);
});

it('discloses neither the address nor the coordinates stored on a truck', () => {
  const truck = buildTruck({ address: '東京都渋谷区道玄坂2丁目', ...SHIBUYA, stops: [] });

  expect(toListingDetail(truck, NOON)).toMatchObject({ address: null, lat: null, lng: null });
});
