import { randomUUID } from 'node:crypto';
import type { Listing } from '@takeout/domain/listing/listing';
import { MONDAY, NOON, SHIBUYA, TODAY } from '@takeout/domain/test/factories';
import { addDays, getWeekStartDate } from '@takeout/domain/time/japan-time';
import type { FastifyInstance, RouteOptions } from 'fastify';
import { z } from 'zod';
import { encodeCursor } from '../../src/features/nearby/nearby-cursor';

export type RequestParts = Record<'params' | 'query' | 'body', Record<string, unknown>>;

/** Must be called before the server is ready. */
export async function listRoutes(server: FastifyInstance) {
  const routes: RouteOptions[] = [];
  server.addHook('onRoute', (route) => void routes.push(route));
  await server.ready();
  return routes.filter(({ method }) => method !== 'HEAD');
}

/** A valid value for each parameter and field name of the API. Any other name gets a UUID. */
function getValidValues(listing: Listing): Record<string, unknown> {
  const menuItem = { name: 'のり弁', priceYen: 450, note: '大盛り無料', sortOrder: 1 };
  const tomorrow = addDays(TODAY, 1);
  return {
    ...listing,
    ...SHIBUYA,
    ...menuItem,
    listingId: listing.id,
    hours: { [MONDAY]: [{ open: '11:00', close: '14:00' }] },
    items: [{ ...menuItem, id: randomUUID() }],
    photoIds: [],
    date: tomorrow,
    endDate: tomorrow,
    weekStartDate: getWeekStartDate(TODAY),
    start: '11:00',
    end: '14:00',
    placeName: '駅前広場',
    isCancelled: false,
    q: '渋谷区道玄坂1丁目',
    radiusKm: 3,
    categories: 'bento',
    openNow: false,
    limit: 5,
    cursor: encodeCursor({ distanceMeters: 0, name: '', id: listing.id, now: NOON }),
    email: 'aki@example.com',
    code: '123456',
    locale: 'ja',
    lang: 'ja',
    reason: 'other',
    step: 'delete',
  };
}

function listFieldNames(schema: unknown) {
  return schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
}

/** Builds a request that passes the route's validation, so that one fault reaches its handler. */
export function buildValidRequest({ url, schema }: RouteOptions, listing: Listing): RequestParts {
  const validValues = getValidValues(listing);

  function pickValues(names: string[]) {
    return Object.fromEntries(
      names.map((name) => [name, name in validValues ? validValues[name] : randomUUID()]),
    );
  }

  return {
    params: pickValues(url.match(/(?<=:)\w+/g) ?? []),
    // The web pages read `lang` without a schema.
    query: pickValues(schema?.hide ? ['lang'] : listFieldNames(schema?.querystring)),
    body: pickValues(listFieldNames(schema?.body)),
  };
}
