import { createHash } from 'node:crypto';
import type { MenuItemPreview } from '@takeout/domain/listing/listing';
import type { NearbyQuery } from '@takeout/domain/nearby/nearby-query';
import { toRadiusMeters } from '@takeout/domain/nearby/nearby-rules';
import { getMinuteOfWeek } from '@takeout/domain/nearby/search-rows';
import { listQueryTerms } from '@takeout/domain/nearby/search-terms';
import { normalizeSearchText } from '@takeout/domain/text/search-text';
import { getJapanDate } from '@takeout/domain/time/japan-time';
import pg from 'pg';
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
  isTimeDependent: boolean;
  summaryJson: string;
  /** Selected only for a search by text. */
  menu?: MenuItemPreview[];
}

export interface CandidateBatch {
  minDistanceMeters: number;
  rowLimit: number;
}

/** Adds a parameter to the statement and returns its placeholder. */
type BindValue = (value: unknown) => string;

/** The planner uses a partial index only for a literal, so enum values are not parameters. */
function listFilterConditions(query: NearbyQuery, now: Date, bindValue: BindValue): string[] {
  const conditions = [`visible_range @> ${bindValue(now.toISOString())}::timestamptz`];
  const [category, ...otherCategories] = query.categories;
  if (otherCategories.length > 0) conditions.push(`category = ANY(${bindValue(query.categories)})`);
  else if (category) conditions.push(`category = ${pg.escapeLiteral(category)}`);
  if (query.ecoBox) conditions.push('eco_box');
  if (query.type) conditions.push(`type = ${pg.escapeLiteral(query.type)}`);
  if (query.type === 'truck') conditions.push(`stop_date = ${bindValue(getJapanDate(now))}`);
  if (query.openNow) conditions.push(`open_minutes @> ${bindValue(getMinuteOfWeek(now))}::integer`);
  return conditions;
}

function getTextCondition(searchText: string, bindValue: BindValue): string {
  return `listing_id IN (
    SELECT listing_id FROM search_texts
    WHERE terms @> ${bindValue(listQueryTerms(searchText))}
      AND strpos(searchable_text, ${bindValue(searchText)}) > 0
  )`;
}

/** Selects the nearest rows that may match `query`. It can include rows outside the radius. */
export function buildCandidateQuery(
  query: NearbyQuery,
  now: Date,
  { minDistanceMeters, rowLimit }: CandidateBatch,
): pg.QueryConfig {
  const values: unknown[] = [];
  const bindValue: BindValue = (value) => `$${values.push(value)}`;
  const origin = `${bindValue(formatSpherePoint(query))}::cube`;
  const minChord = toChordLength(minDistanceMeters - ROUNDING_MARGIN_METERS);
  const maxChord = toChordLength(toRadiusMeters(query.radiusKm) + ROUNDING_MARGIN_METERS);
  const searchText = normalizeSearchText(query.q);
  const conditions = [
    `position <@ cube_enlarge(${origin}, ${bindValue(maxChord)}, 3)`,
    `position <-> ${origin} >= ${bindValue(minChord)}`,
    ...listFilterConditions(query, now, bindValue),
    ...(searchText ? [getTextCondition(searchText, bindValue)] : []),
  ];
  const text = `
    SELECT
      listing_id AS id, name, lat, lng, is_time_dependent AS "isTimeDependent",
      summary_json AS "summaryJson" ${searchText ? `, ${MENU_COLUMN}` : ''}
    FROM (
      SELECT listing_id, lat, lng, position <-> ${origin} AS chord
      FROM search_rows
      WHERE ${conditions.join(' AND ')}
      ORDER BY chord
      LIMIT ${bindValue(rowLimit)}
    ) AS nearest
    JOIN search_summaries USING (listing_id)
    ORDER BY chord`;
  // A name makes pg prepare the statement. The best plan for a text depends on how common it is.
  const name = searchText ? undefined : createHash('sha1').update(text).digest('hex');
  return { name, text, values };
}
