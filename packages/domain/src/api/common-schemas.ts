import { z } from 'zod';
import { createTextSchema } from '../text/text-schemas';

const MAX_SEARCH_TEXT_LENGTH = 200;

/** Lower-cased, as PostgreSQL returns it, so that ids compare equal as strings. */
export const idSchema = z.uuid().toLowerCase();

/** Unlike `z.coerce.number()`, rejects an empty parameter instead of reading it as 0. */
export function createNumberParameterSchema(numberSchema: z.ZodNumber): z.ZodType<number, string> {
  return z.string().trim().min(1, 'required').transform(Number).pipe(numberSchema);
}

export function createLimitParameterSchema(maxLimit: number): z.ZodType<number, string> {
  return createNumberParameterSchema(
    z.number().int().min(1, 'out_of_range').max(maxLimit, 'out_of_range'),
  );
}

export const latitudeParameterSchema = createNumberParameterSchema(
  z.number().min(-90, 'out_of_range').max(90, 'out_of_range'),
);

export const longitudeParameterSchema = createNumberParameterSchema(
  z.number().min(-180, 'out_of_range').max(180, 'out_of_range'),
);

export const searchTextParameterSchema = createTextSchema(MAX_SEARCH_TEXT_LENGTH);

export function createCollectionSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}
