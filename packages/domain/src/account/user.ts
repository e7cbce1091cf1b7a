import { z } from 'zod';
import { createTextSchema } from '../text/text-schemas';

export const MAX_DISPLAY_NAME_LENGTH = 60;

export const localeSchema = z.enum(['ja', 'en']);

export type Locale = z.infer<typeof localeSchema>;

/** Returned only to the user it describes. */
export const userSchema = z.object({
  id: z.string(),
  authId: z.string(),
  email: z.string(),
  displayName: z.string(),
  /** Informational: authorisation is by a listing's `ownerId`. */
  role: z.enum(['diner', 'operator']),
  /** The time of the user's first publish, before which the app asks them to accept the terms. */
  termsAcceptedAt: z.string().nullable(),
  createdAt: z.string(),
});

export type User = z.infer<typeof userSchema>;

export const userPatchSchema = z.object({ displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH) });

export type UserPatch = z.input<typeof userPatchSchema>;
