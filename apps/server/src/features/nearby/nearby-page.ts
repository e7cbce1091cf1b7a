import type { NearbyQuery } from '@takeout/domain/nearby/nearby-query';
import { compareNearestFirst, matchSearchText } from '@takeout/domain/nearby/nearby-rules';
import { getOpenStatus, isOnSale } from '@takeout/domain/status/open-status';
import type { Database } from '../../database/database';
import { decodeCursor, encodeCursor } from './nearby-cursor';
import { readCandidates, type Candidate } from './read-candidates';

/** Returns the JSON of a `NearbyListing`, or null when the domain's rules reject the candidate. */
function getItemJson(candidate: Candidate, query: NearbyQuery, now: Date): string | null {
  const { name, menu, lat, lng, distanceMeters, summaryJson } = candidate;
  if (query.openNow && !isOnSale(getOpenStatus(JSON.parse(summaryJson), now))) return null;
  const textMatch = menu ? matchSearchText({ name, menu }, query.q) : { matchedMenuItem: null };
  if (!textMatch) return null;
  const { matchedMenuItem } = textMatch;
  const queryFieldsJson = JSON.stringify({ lat, lng, distanceMeters, matchedMenuItem });
  // Merges the two objects by dropping the closing brace of one and the opening brace of the other.
  return `${summaryJson.slice(0, -1)},${queryFieldsJson.slice(1)}`;
}

function formatPage(itemJsons: string[], nextCursor: string | null): string {
  return `{"items":[${itemJsons.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

/**
 * Returns the JSON of a `NearbyPage`. It is assembled from the stored JSON of each summary, because
 * parsing and serialising the items would cost more than the rest of the request.
 */
export async function getNearbyPageJson(
  database: Database,
  query: NearbyQuery,
  requestTime: Date,
): Promise<string> {
  const cursor = query.cursor ? decodeCursor(query.cursor) : null;
  const now = cursor?.now ?? requestTime;
  const itemJsons: string[] = [];
  let lastItem: Candidate | undefined;
  for await (const batch of readCandidates(database, query, now, cursor?.distanceMeters ?? 0)) {
    for (const candidate of batch) {
      if (cursor && compareNearestFirst(candidate, cursor) <= 0) continue;
      const itemJson = getItemJson(candidate, query, now);
      if (!itemJson) continue;
      // One match more than the page holds shows that there is a next page.
      if (lastItem && itemJsons.length === query.limit) {
        return formatPage(itemJsons, encodeCursor({ ...lastItem, now }));
      }
      itemJsons.push(itemJson);
      lastItem = candidate;
    }
  }
  return formatPage(itemJsons, null);
}
