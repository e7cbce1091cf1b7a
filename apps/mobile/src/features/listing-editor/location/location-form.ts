import { listingFieldsSchema } from '@takeout/domain/listing/listing-input';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export const locationFormSchema = listingFieldsSchema
  .pick({ address: true, lat: true, lng: true })
  /** A geocoded pin marks the centre of an area, until the operator moves or confirms it. */
  .extend({ isPinGeocoded: z.boolean() });

export type LocationOutput = z.output<typeof locationFormSchema>;
export type LocationForm = UseFormReturn<
  z.input<typeof locationFormSchema>,
  unknown,
  LocationOutput
>;
