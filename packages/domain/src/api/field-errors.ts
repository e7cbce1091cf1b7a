import { z } from 'zod';

/** Schemas use these codes as their error messages, and the app translates them. */
export const fieldErrorCodeSchema = z.enum([
  'required',
  'invalid',
  'too_long',
  'too_many',
  'out_of_range',
  'duplicate',
  'invalid_characters',
  'invalid_email',
  'invalid_code',
  'invalid_phone',
  'invalid_price',
  'invalid_date',
  'invalid_time',
  'outside_japan',
  'open_equals_close',
  'end_before_start',
  'overlap',
  'already_ended',
  'too_far_ahead',
]);

export type FieldErrorCode = z.infer<typeof fieldErrorCodeSchema>;

/** Keys are dotted paths such as "name" or "hours.1.0.close". */
export type FieldErrors = Record<string, FieldErrorCode>;

/** Maps one of zod's own messages, such as a type mismatch, to "invalid". */
export function toFieldErrorCode(message: string | undefined): FieldErrorCode {
  return fieldErrorCodeSchema.safeParse(message).data ?? 'invalid';
}

/** Keeps the first issue of each field. An issue of the whole value has the key "body". */
export function getFieldErrors(error: z.ZodError): FieldErrors {
  const errors = new Map<string, FieldErrorCode>();
  for (const issue of error.issues) {
    // One unknown key is named, because a body can hold tens of thousands.
    const path = issue.code === 'unrecognized_keys' ? [...issue.path, issue.keys[0]] : issue.path;
    const field = path.join('.') || 'body';
    if (!errors.has(field)) errors.set(field, toFieldErrorCode(issue.message));
  }
  return Object.fromEntries(errors);
}
