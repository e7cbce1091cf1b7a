import { getDistanceMeters } from '@takeout/domain/geo/distance';
import type { NearbyQuery } from '@takeout/domain/nearby/nearby-query';
import { compareNearestFirst, toRadiusMeters } from '@takeout/domain/nearby/nearby-rules';
import type { Database } from '../../database/database';
import { buildCandidateQuery, type CandidateRow } from './candidate-query';
import { resolveTextFilter } from './text-filter';

/** Rows beyond the page size, so that the first batch usually exhausts the page's last metre. */
const EXTRA_ROW_COUNT = 8;

export interface Candidate extends CandidateRow {
  distanceMeters: number;
}

/**
 * Yields the candidates between `minDistanceMeters` and the radius, nearest first, in batches.
 *
 * The index orders by exact distance, and the API by whole metres and then by name. A batch can
 * therefore be sorted only up to its last whole metre, from which the next batch starts again.
 */
export async function* readCandidates(
  database: Database,
  query: NearbyQuery,
  now: Date,
  minDistanceMeters: number,
): AsyncGenerator<Candidate[]> {
  const search = { query, now, textFilter: await resolveTextFilter(database, query.q) };
  const outsideMeters = toRadiusMeters(query.radiusKm) + 1;
  let startMeters = minDistanceMeters;
  for (let rowLimit = query.limit + EXTRA_ROW_COUNT; startMeters < outsideMeters; rowLimit *= 2) {
    const statement = buildCandidateQuery(search, startMeters, rowLimit);
    const { rows } = await database.pool.query<CandidateRow>(statement);
    const candidates = rows.map((row) =>
      Object.assign(row, { distanceMeters: getDistanceMeters(query, row) }),
    );
    const lastMeters = candidates[rowLimit - 1]?.distanceMeters ?? Infinity;
    const endMeters = Math.min(lastMeters, outsideMeters);
    yield candidates
      .filter(({ distanceMeters }) => distanceMeters >= startMeters && distanceMeters < endMeters)
      .sort(compareNearestFirst);
    startMeters = Math.max(startMeters, endMeters);
  }
}
