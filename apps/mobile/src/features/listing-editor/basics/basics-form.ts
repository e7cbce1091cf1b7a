import type { ListingDetail } from '@takeout/domain/listing/listing';
import { listingFieldsSchema, type ListingCreate } from '@takeout/domain/listing/listing-input';
import { placeSuggestionSchema } from '@takeout/domain/places/place';
import { z } from 'zod';

export const basicsFormSchema = listingFieldsSchema
  .pick({ name: true, type: true, category: true, description: true, phone: true })
  .extend({ id: z.string(), suggestion: placeSuggestionSchema.nullable() });

export type BasicsValues = z.input<typeof basicsFormSchema>;
export type BasicsOutput = z.output<typeof basicsFormSchema>;

/** A chosen suggestion gives a shop its pin, and its address unless `saved` already has one. */
export function toListingFields(
  { name, type, category, description, phone, suggestion }: BasicsOutput,
  saved?: ListingDetail,
): ListingCreate {
  const fields = { name, type, category, description, phone };
  if (type === 'truck' || !suggestion) return fields;
  const { lat, lng, address } = suggestion;
  return { ...fields, lat, lng, address: saved?.address ?? address };
}
