import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { sql, type RawBuilder } from 'kysely';

/** Unlike LIKE, a range gives no character a special meaning, and uses the index for any `prefix`. */
export function createPrefixCondition(column: string, prefix: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} >= ${prefix} AND ${sql.ref(column)} < ${`${prefix}\u{10FFFF}`}`;
}

/** Orders the `lat` and `lng` columns by their distance from `origin` on a locally flat map. */
export function createDistanceOrder(origin: Coordinates): RawBuilder<number> {
  const longitudeScale = Math.cos((origin.lat * Math.PI) / 180);
  return sql`point(lat, lng * ${longitudeScale}::float8) <-> point(${origin.lat}, ${origin.lng * longitudeScale})`;
}
