import type { Listing } from '@takeout/domain/listing/listing';
import { listSearchRows, type SearchRow } from '@takeout/domain/nearby/search-rows';
import { getSearchableText, listIndexTerms } from '@takeout/domain/nearby/search-terms';
import { listSummaryPeriods } from '@takeout/domain/nearby/summary-periods';
import type { Queryable } from '../../database/database';
import { insertRows } from '../../database/insert-rows';
import type { Tables } from '../../database/tables';
import { replaceChildRows } from '../listings/replace-child-rows';
import { formatSpherePoint } from './unit-sphere';

const UNBOUNDED_RANGE = '(,)';

interface SearchEntries {
  rows: Tables['searchRows'][];
  summaries: Tables['searchSummaries'][];
  texts: Tables['searchTexts'][];
}

function toTableRow(listing: Listing, row: SearchRow): Tables['searchRows'] {
  const { visibleRange } = row;
  const openRanges = row.openMinutes.map((range) => `[${range.startMinute},${range.endMinute})`);
  return {
    listingId: listing.id,
    type: listing.type,
    category: listing.category,
    ecoBox: listing.ecoBox,
    lat: row.lat,
    lng: row.lng,
    position: formatSpherePoint(row),
    stopDate: row.stopDate,
    visibleRange: visibleRange
      ? `[${visibleRange.start.toISOString()},${visibleRange.end.toISOString()})`
      : UNBOUNDED_RANGE,
    openMinutes: `{${openRanges.join()}}`,
  };
}

/** Node decodes and encodes ASCII about five times as fast as text that contains Japanese. */
function toAsciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function listSummaryRows(listing: Listing, now: Date): Tables['searchSummaries'][] {
  return listSummaryPeriods(listing, now).map(({ lastDate, summary }) => ({
    listingId: listing.id,
    lastDate: lastDate ?? 'infinity',
    name: listing.name,
    summaryJson: toAsciiJson(summary),
  }));
}

function toTextRow(listing: Listing): Tables['searchTexts'] {
  const searchableText = getSearchableText(listing);
  return { listingId: listing.id, searchableText, terms: listIndexTerms(searchableText) };
}

/** Derives everything that `GET /listings` reads. A listing that it cannot return has no entries. */
function getSearchEntries(listing: Listing, now: Date): SearchEntries {
  const rows = listSearchRows(listing, now).map((row) => toTableRow(listing, row));
  if (rows.length === 0) return { rows, summaries: [], texts: [] };
  return { rows, summaries: listSummaryRows(listing, now), texts: [toTextRow(listing)] };
}

export async function insertSearchEntries(
  transaction: Queryable,
  newListings: Listing[],
  now: Date,
): Promise<void> {
  const entries = newListings.map((listing) => getSearchEntries(listing, now));
  const rows = entries.flatMap((entry) => entry.rows);
  const summaries = entries.flatMap((entry) => entry.summaries);
  const texts = entries.flatMap((entry) => entry.texts);
  await insertRows(transaction, 'searchRows', rows);
  await insertRows(transaction, 'searchSummaries', summaries);
  await insertRows(transaction, 'searchTexts', texts);
}

/** The caller holds the lock of `listing`. */
export async function rewriteSearchEntries(
  transaction: Queryable,
  listing: Listing,
  now: Date,
): Promise<void> {
  const { rows, summaries, texts } = getSearchEntries(listing, now);
  await replaceChildRows(transaction, 'searchRows', listing.id, rows);
  await replaceChildRows(transaction, 'searchSummaries', listing.id, summaries);
  await replaceChildRows(transaction, 'searchTexts', listing.id, texts);
}
