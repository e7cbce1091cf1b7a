import { createInvalidInputError } from '@takeout/domain/api/api-error';
import { MAX_RADIUS_KM } from '@takeout/domain/nearby/nearby-query';
import { toRadiusMeters, type NearbySortKey } from '@takeout/domain/nearby/nearby-rules';
import { z } from 'zod';

/** The sort key of a page's last item, and the time at which every page is evaluated. */
export interface NearbyCursor extends NearbySortKey {
  now: Date;
}

const cursorSchema = z.object({
  distanceMeters: z.int().min(0).max(toRadiusMeters(MAX_RADIUS_KM)),
  name: z.string(),
  id: z.string(),
  now: z.iso
    .datetime()
    .startsWith('20')
    .transform((text) => new Date(text)),
});

export function encodeCursor({ distanceMeters, name, id, now }: NearbyCursor): string {
  return Buffer.from(JSON.stringify({ distanceMeters, name, id, now })).toString('base64url');
}

/** A cursor is not signed, because a well-formed one selects only published data. */
export function decodeCursor(cursor: string): NearbyCursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createInvalidInputError({ cursor: 'invalid' });
  }
}
