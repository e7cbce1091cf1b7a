import { z } from 'zod';

/** Control characters other than tab and line breaks, and lone surrogates. PostgreSQL rejects NUL. */
const INVALID_CHARACTER = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims, then limits the length in code points. Empty text is valid. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, { error: 'too_long', abort: true })
    .refine((text) => !INVALID_CHARACTER.test(text), { error: 'invalid_characters', abort: true });
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, 'required');
}

/** Empty text becomes null. */
export function createNullableTextSchema(
  maxLength: number,
): z.ZodType<string | null, string | null> {
  return createTextSchema(maxLength)
    .transform((text) => text || null)
    .nullable();
}
