import { z } from 'zod';
import {
  createLimitParameterSchema,
  latitudeParameterSchema,
  longitudeParameterSchema,
  searchTextParameterSchema,
} from '../api/common-schemas';

const DEFAULT_PLACE_LIMIT = 10;
const MAX_PLACE_LIMIT = 20;

export const placeSchema = z.object({
  name: z.string(),
  /** The prefecture and municipality that contain the place. Empty for a prefecture. */
  city: z.string(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
  placeType: z.enum(['prefecture', 'municipality', 'station', 'town', 'address']),
  /** Latin spellings for people who read no Japanese. Null when the gazetteer has none. */
  romanizedName: z.string().nullable(),
  romanizedCity: z.string().nullable(),
});

export type Place = z.infer<typeof placeSchema>;

/** An existing place that can prefill the listing editor. */
export const placeSuggestionSchema = z.object({
  name: z.string(),
  address: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
});

export type PlaceSuggestion = z.infer<typeof placeSuggestionSchema>;

/** The query string of `/places/search` and `/places/suggest`. `lat` and `lng` favour near places. */
export const placeQuerySchema = z.object({
  q: searchTextParameterSchema.min(1, 'required'),
  lat: latitudeParameterSchema.optional(),
  lng: longitudeParameterSchema.optional(),
  limit: createLimitParameterSchema(MAX_PLACE_LIMIT).default(DEFAULT_PLACE_LIMIT),
});

export type PlaceQuery = z.output<typeof placeQuerySchema>;

export const reverseQuerySchema = z.object({
  lat: latitudeParameterSchema,
  lng: longitudeParameterSchema,
});

/** `address` is null when no place is near. */
export const reverseResultSchema = z.object({ address: z.string().nullable() });
