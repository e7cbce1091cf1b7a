import { createHash } from 'node:crypto';
import type { MenuItemPreview } from '@takeout/domain/listing/listing';
import type { NearbyQuery } from '@takeout/domain/nearby/nearby-query';
import { toRadiusMeters } from '@takeout/domain/nearby/nearby-rules';
import { getMinuteOfWeek } from '@takeout/domain/nearby/search-rows';
import { getJapanDate } from '@takeout/domain/time/japan-time';
import pg from 'pg';
import type { TextFilter } from './text-filter';
import { formatSpherePoint, toChordLength } from './unit-sphere';

/** More than the half metre by which rounding moves a distance. */
const ROUNDING_MARGIN_METERS = 1;

const MENU_COLUMN = `
  to_json(ARRAY(
    SELECT json_build_object('name', name, 'priceYen', price_yen)
    FROM menu_items WHERE listing_id = nearest.listing_id ORDER BY sort_order, id
  )) AS menu`;

export interface CandidateRow {
  id: string;
  name: string;
  lat: number;
  lng: number;
  /** A `DailySummary`. */
  summaryJson: string;
  /** Selected only for a search by text. */
  menu?: MenuItemPreview[];
}

export interface CandidateSearch {
  query: NearbyQuery;
  textFilter: TextFilter;
  now: Date;
}

/** Adds a parameter to the statement and returns its placeholder. */
type BindValue = (value: unknown) => string;

/** The filters that have a partial index, which a prepared statement uses only for a literal. */
function listIndexedConditions({ query, now }: CandidateSearch, bindValue: BindValue): string[] {
  const conditions: string[] = [];
  const [category] = query.categories;
  if (category && query.categories.length === 1) {
    conditions.push(`category = ${pg.escapeLiteral(category)}`);
  }
  if (query.ecoBox) conditions.push('eco_box');
  if (query.type) conditions.push(`type = ${pg.escapeLiteral(query.type)}`);
  if (query.type === 'truck') conditions.push(`stop_date = ${bindValue(getJapanDate(now))}`);
  return conditions;
}

function listUnindexedConditions(search: CandidateSearch, bindValue: BindValue): string[] {
  const { query, textFilter, now } = search;
  const conditions = [`visible_range @> ${bindValue(now.toISOString())}::timestamptz`];
  if (query.categories.length > 1) {
    conditions.push(`category = ANY(${bindValue(query.categories)})`);
  }
  if (query.openNow) conditions.push(`open_minutes @> ${bindValue(getMinuteOfWeek(now))}::integer`);
  if (textFilter.kind === 'common') {
    conditions.push(`(
      SELECT strpos(searchable_text, ${bindValue(textFilter.searchText)}) > 0
      FROM search_texts WHERE listing_id = search_rows.listing_id
    )`);
  }
  return conditions;
}

/** `OFFSET 0` makes the planner read the few matching rows first, instead of the position index. */
function getRowSource(textFilter: TextFilter, bindValue: BindValue): string {
  if (textFilter.kind !== 'rare') return 'search_rows';
  return `(
    SELECT * FROM search_rows WHERE listing_id = ANY(${bindValue(textFilter.listingIds)}) OFFSET 0
  ) AS search_rows`;
}

/**
 * Selects the `rowLimit` nearest rows from `minDistanceMeters` on that may match, and possibly some
 * just outside the radius.
 *
 * The planner takes any box to hold 0.1% of the rows, and sorts the whole box if it expects to need
 * most of them. To keep it reading the index in order, `coalesce` hides the unindexed conditions
 * from its estimate, and a subquery hides the limit.
 */
export function buildCandidateQuery(
  search: CandidateSearch,
  minDistanceMeters: number,
  rowLimit: number,
): pg.QueryConfig {
  const { query, textFilter, now } = search;
  const values: unknown[] = [];
  const bindValue: BindValue = (value) => `$${values.push(value)}`;
  const origin = `${bindValue(formatSpherePoint(query))}::cube`;
  const minChord = toChordLength(minDistanceMeters - ROUNDING_MARGIN_METERS);
  const maxChord = toChordLength(toRadiusMeters(query.radiusKm) + ROUNDING_MARGIN_METERS);
  const unindexedConditions = [
    `position <-> ${origin} >= ${bindValue(minChord)}`,
    ...listUnindexedConditions(search, bindValue),
  ];
  const conditions = [
    `position <@ cube_enlarge(${origin}, ${bindValue(maxChord)}, 3)`,
    ...listIndexedConditions(search, bindValue),
    `coalesce(${unindexedConditions.join(' AND ')}, false)`,
  ];
  const text = `
    SELECT
      listing_id AS id, name, lat, lng, summary_json AS "summaryJson"
      ${textFilter.kind === 'none' ? '' : `, ${MENU_COLUMN}`}
    FROM (
      SELECT listing_id, lat, lng, position <-> ${origin} AS chord
      FROM ${getRowSource(textFilter, bindValue)}
      WHERE ${conditions.join(' AND ')}
      ORDER BY chord
      LIMIT (SELECT ${bindValue(rowLimit)}::integer)
    ) AS nearest,
    LATERAL (
      SELECT name, summary_json FROM search_summaries
      WHERE listing_id = nearest.listing_id AND last_date >= ${bindValue(getJapanDate(now))}
      ORDER BY last_date
      LIMIT 1
    ) AS summary
    ORDER BY chord`;
  // pg prepares a statement that has a name, once per connection.
  return { name: createHash('sha1').update(text).digest('hex'), text, values };
}
