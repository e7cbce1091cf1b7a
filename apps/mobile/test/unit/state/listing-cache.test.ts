import { toListingDetail } from '@takeout/domain/listing/listing-responses';
import { buildShop, getPointNorthOf, NOON, SHIBUYA } from '@takeout/domain/test/factories';
import {
  cacheDetailAtom,
  MAX_CACHED_DETAIL_COUNT,
  readCachedDetail,
} from '../../../src/state/listings/detail-cache';
import {
  cachedResultsAtom,
  cacheResultPageAtom,
  MAX_CACHED_RESULT_COUNT,
} from '../../../src/state/listings/result-cache';
import { createTestDevice } from '../../support/create-test-device';
import { buildResultPage, DEFAULT_QUERY } from './result-fixtures';

function buildShopAt(distanceMeters: number) {
  return buildShop(getPointNorthOf(SHIBUYA, distanceMeters));
}

const [near, middle, far] = [100, 200, 300].map(buildShopAt);

async function setUpWithResults() {
  const { startApp, services } = await createTestDevice();
  const { store } = await startApp();
  store.set(cacheResultPageAtom, DEFAULT_QUERY, buildResultPage([near, middle, far]));
  const listCachedIds = () => store.get(cachedResultsAtom).map(({ id }) => id);
  return { store, database: services.database, listCachedIds };
}

describe('cached results', () => {
  it('drop a listing that a new response should have contained', async () => {
    const { store, listCachedIds } = await setUpWithResults();

    store.set(cacheResultPageAtom, DEFAULT_QUERY, buildResultPage([near, far]));

    expect(listCachedIds()).toEqual([near.id, far.id]);
  });

  it.each([
    ['beyond the page', DEFAULT_QUERY, buildResultPage([near], 'next')],
    ['before the page', { ...DEFAULT_QUERY, cursor: 'next' }, buildResultPage([far])],
    ['outside the filters', { ...DEFAULT_QUERY, ecoBox: true }, buildResultPage([])],
    ['outside the search text', { ...DEFAULT_QUERY, q: 'ramen' }, buildResultPage([])],
  ])('keep listings %s', async (_, query, page) => {
    const { store, listCachedIds } = await setUpWithResults();

    store.set(cacheResultPageAtom, query, page);

    expect(listCachedIds()).toEqual([near.id, middle.id, far.id]);
  });

  it('keep the nearest listings at the size limit', async () => {
    const { store, listCachedIds } = await setUpWithResults();
    const shops = Array.from({ length: MAX_CACHED_RESULT_COUNT }, (_, index) =>
      buildShopAt(400 + index),
    );

    store.set(cacheResultPageAtom, { ...DEFAULT_QUERY, cursor: 'next' }, buildResultPage(shops));

    expect(listCachedIds()).toEqual([near, middle, far, ...shops.slice(0, -3)].map(({ id }) => id));
  });
});

describe('cached details', () => {
  it('evict the least recently fetched listing at the size limit', async () => {
    const { store, database } = await setUpWithResults();
    const others = Array.from({ length: MAX_CACHED_DETAIL_COUNT - 1 }, () => buildShop());

    for (const shop of [near, far, near, ...others]) {
      store.set(cacheDetailAtom, toListingDetail(shop, NOON));
    }

    expect(await readCachedDetail(database, far.id)).toBeNull();
    expect(await readCachedDetail(database, near.id)).toMatchObject({ id: near.id });
  });

  it('drop a listing that its owner hides', async () => {
    const { store, database, listCachedIds } = await setUpWithResults();
    store.set(cacheDetailAtom, toListingDetail(near, NOON));

    store.set(cacheDetailAtom, toListingDetail({ ...near, status: 'hidden' }, NOON));

    expect(await readCachedDetail(database, near.id)).toBeNull();
    expect(listCachedIds()).not.toContain(near.id);
  });
});
