import { toListingSummary } from '@takeout/domain/listing/listing-responses';
import {
  compareNearestFirst,
  getMatchingDistance,
  matchSearchText,
} from '@takeout/domain/nearby/nearby-rules';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addOwnedListings, getNearby } from '../support/listing-fixtures';
import { setUpTestServer } from '../support/set-up-test-server';
import { listingArbitrary, queryArbitrary, timeArbitrary } from './arbitraries';

const LISTING_COUNT = 400;

function searchByBruteForce(listings, query, now) {
  return listings
    .filter(({ status, isSuspended }) => status === 'published' && !isSuspended)
    .flatMap((listing) => {
      const distanceMeters = getMatchingDistance(listing, query, now);
      const textMatch = matchSearchText(listing, query.q);
      if (distanceMeters === null || !textMatch) return [];
      return { ...toListingSummary(listing, now), distanceMeters, ...textMatch };
    })
    .sort(compareNearestFirst);
}

async function readAllPages(client, query) {
  const pages = [];
  let cursor;
  do {
    const page = (await getNearby(client, { ...query, cursor })).json();
    pages.push(page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

function splitIntoPages(items, limit) {
  const length = Math.max(1, Math.ceil(items.length / limit));
  return Array.from({ length }, (_, index) => items.slice(index * limit, (index + 1) * limit));
}

it('pages through the same items as a brute-force sort', async () => {
  const testServer = await setUpTestServer();
  const samples = fc.sample(listingArbitrary, LISTING_COUNT);
  const owner = await addOwnedListings(testServer, samples);
  const listings = samples.map((listing) => ({ ...listing, ownerId: owner.user.id }));
  let comparedItemCount = 0;

  await fc.assert(
    fc.asyncProperty(queryArbitrary, timeArbitrary, async (query, now) => {
      testServer.clock.setTime(now);

      const pages = await readAllPages(testServer.guest, query);

      const expectedItems = searchByBruteForce(listings, query, now);
      expect(pages).toEqual(splitIntoPages(expectedItems, query.limit));
      comparedItemCount += expectedItems.length;
    }),
    { numRuns: 200 },
  );

  expect(comparedItemCount).toBeGreaterThan(10 * LISTING_COUNT);
});
