import { z } from 'zod';

/** A real calendar date in this century, which PostgreSQL and `Date` both read the same way. */
export const dateSchema = z.iso
  .date({ error: 'invalid_date', abort: true })
  .startsWith('20', { error: 'invalid_date', abort: true });

export const startTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, { error: 'invalid_time', abort: true });

/** Also accepts "24:00". */
export const endTimeSchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, { error: 'invalid_time', abort: true });
