import { z } from 'zod';
import {
  createLimitParameterSchema,
  createNumberParameterSchema,
  latitudeParameterSchema,
  longitudeParameterSchema,
  searchTextParameterSchema,
} from '../api/common-schemas';
import { categorySchema } from '../listing/category';
import { listingSummarySchema, listingTypeSchema, menuItemPreviewSchema } from '../listing/listing';

export const RADIUS_OPTIONS_KM = [1, 3, 5, 10] as const;
export const DEFAULT_RADIUS_KM = 3;
export const MAX_RADIUS_KM = 50;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 300;
const MAX_CURSOR_LENGTH = 1000;

const categoriesParameterSchema = z
  .string()
  .transform((text) => text.split(',').filter((category) => category !== ''))
  .pipe(z.array(categorySchema));

/** Parses the query string of `GET /listings`. A false `ecoBox` or `openNow` does not filter. */
export const nearbyQuerySchema = z.object({
  lat: latitudeParameterSchema,
  lng: longitudeParameterSchema,
  radiusKm: createNumberParameterSchema(
    z.number().positive('out_of_range').max(MAX_RADIUS_KM, 'out_of_range'),
  ).default(DEFAULT_RADIUS_KM),
  categories: categoriesParameterSchema.default([]),
  ecoBox: z.stringbool().default(false),
  type: listingTypeSchema.optional(),
  openNow: z.stringbool().default(false),
  q: searchTextParameterSchema.default(''),
  limit: createLimitParameterSchema(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: z.string().max(MAX_CURSOR_LENGTH, 'too_long').optional(),
});

export type NearbyQuery = z.output<typeof nearbyQuerySchema>;

export const nearbyListingSchema = listingSummarySchema.extend({
  distanceMeters: z.number(),
  /** The first menu item that matches `q`. */
  matchedMenuItem: menuItemPreviewSchema.nullable(),
});

export const nearbyPageSchema = z.object({
  items: z.array(nearbyListingSchema),
  nextCursor: z.string().nullable(),
});

export type NearbyListing = z.infer<typeof nearbyListingSchema>;
export type NearbyPage = z.infer<typeof nearbyPageSchema>;

/** The next radius that "widen radius" offers, or null at the widest. */
export function getWiderRadiusKm(radiusKm: number): number | null {
  return RADIUS_OPTIONS_KM.find((option) => option > radiusKm) ?? null;
}
