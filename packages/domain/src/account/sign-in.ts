import { z } from 'zod';
import { localeSchema, userSchema } from './user';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_ATTEMPTS_PER_CODE = 5;
export const RESEND_INTERVAL_SECONDS = 60;
export const ACCESS_TOKEN_LIFETIME_MINUTES = 15;

const MAX_EMAIL_LENGTH = 254;
const MAX_TOKEN_LENGTH = 200;

/** Uses the browser's pattern, which accepts the consecutive dots of old Japanese carrier addresses. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .min(1, { error: 'required', abort: true })
  .max(MAX_EMAIL_LENGTH, { error: 'too_long', abort: true })
  .regex(z.regexes.html5Email, 'invalid_email')
  .regex(/@.+\..+$/, 'invalid_email');

/** Accepts full-width digits, and the spaces or hyphens with which people group them. */
export function normalizeCode(text: string): string {
  return text.normalize('NFKC').replace(/[\s-]/g, '');
}

export const codeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'invalid_code');

export const codeRequestSchema = z.object({
  email: emailSchema,
  locale: localeSchema.default('ja'),
});
export const verifyRequestSchema = z.object({ email: emailSchema, code: codeSchema });
export const refreshRequestSchema = z.object({
  refreshToken: z.string().min(1, 'required').max(MAX_TOKEN_LENGTH, 'too_long'),
});

/** The response of both `/auth/verify` and `/auth/refresh`. The refresh token does not rotate. */
export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});

export type Session = z.infer<typeof sessionSchema>;
