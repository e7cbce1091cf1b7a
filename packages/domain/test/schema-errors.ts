import type { z } from 'zod';
import { getFieldErrors } from '../src/api/field-errors';

/** Returns `{}` for valid input. */
export function getSchemaErrors(schema: z.ZodType, input: unknown) {
  const { error } = schema.safeParse(input);
  return error ? getFieldErrors(error) : {};
}
