import { CODE_LIFETIME_MINUTES } from '@takeout/domain/account/sign-in';
import { listingSummarySchema } from '@takeout/domain/listing/listing';
import { MINUTE_MS } from '@takeout/domain/time/japan-time';
import { z } from 'zod';
import { createPersistedAtom } from '../../state/storage/persisted-atom';

const pendingSignInSchema = z.object({
  email: z.string(),
  sentAtMs: z.number(),
  intent: z
    .discriminatedUnion('kind', [
      z.object({ kind: z.literal('favourite'), listing: listingSummarySchema }),
      z.object({ kind: z.literal('operator') }),
    ])
    .optional(),
});

export type PendingSignIn = z.infer<typeof pendingSignInSchema>;

/** A code that was sent. Persisted, because the OS may end the app while the user reads the mail. */
export const pendingSignInAtom = createPersistedAtom({
  key: 'pendingSignIn',
  schema: pendingSignInSchema.nullable(),
  defaultValue: null,
});

export function hasCodeExpired({ sentAtMs }: PendingSignIn, now: Date): boolean {
  return now.getTime() - sentAtMs >= CODE_LIFETIME_MINUTES * MINUTE_MS;
}
