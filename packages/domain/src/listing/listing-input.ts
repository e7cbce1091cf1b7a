import { z } from 'zod';
import { isInJapan } from '../geo/coordinates';
import { weeklyHoursInputSchema } from '../hours/weekly-hours';
import { phoneSchema } from '../text/phone';
import {
  createNullableTextSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../text/text-schemas';
import { categorySchema } from './category';
import { listingStatusSchema, listingTypeSchema, type Listing } from './listing';

export const MAX_LISTINGS_PER_ACCOUNT = 50;
export const MAX_NAME_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_ECO_PERK_LENGTH = 120;

/** The rule of each editable field, shared by the editor's forms and the API. */
export const listingFieldsSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  type: listingTypeSchema,
  category: categorySchema.nullable(),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  phone: phoneSchema,
  address: createNullableTextSchema(MAX_ADDRESS_LENGTH),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  hours: weeklyHoursInputSchema,
  closedOnHolidays: z.boolean(),
  ecoBox: z.boolean(),
  ecoPerk: createNullableTextSchema(MAX_ECO_PERK_LENGTH),
});

/** `lat` and `lng` are sent together: both numbers inside Japan, or both null. */
function checkPosition(
  { lat, lng }: { lat?: number | null; lng?: number | null },
  context: z.RefinementCtx,
): void {
  if (typeof lat === 'number' && typeof lng === 'number') {
    if (!isInJapan({ lat, lng })) {
      context.addIssue({ code: 'custom', path: ['lat'], message: 'outside_japan' });
    }
  } else if (lat !== lng) {
    const missingField = typeof lat === 'number' || lng === undefined ? 'lng' : 'lat';
    context.addIssue({ code: 'custom', path: [missingField], message: 'required' });
  }
}

export const listingCreateSchema = listingFieldsSchema
  .partial()
  .required({ name: true, type: true })
  .superRefine(checkPosition);

export const listingPatchSchema = listingFieldsSchema
  .extend({ status: listingStatusSchema })
  .partial()
  .superRefine(checkPosition);

export type ListingCreate = z.input<typeof listingCreateSchema>;
export type ListingPatch = z.input<typeof listingPatchSchema>;

export function createDraftListing(
  identity: Pick<Listing, 'id' | 'ownerId'>,
  fields: z.output<typeof listingCreateSchema>,
  now: Date,
): Listing {
  return {
    category: null,
    description: '',
    phone: null,
    address: null,
    lat: null,
    lng: null,
    hours: {},
    closedOnHolidays: false,
    ecoBox: false,
    ecoPerk: null,
    ...fields,
    ...identity,
    status: 'draft',
    isSuspended: false,
    soldOutUntil: null,
    closures: [],
    stops: [],
    menu: [],
    photos: [],
    updatedAt: now.toISOString(),
  };
}
