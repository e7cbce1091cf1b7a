import {
  CODE_LIFETIME_MINUTES,
  codeRequestSchema,
  MAX_ATTEMPTS_PER_CODE,
  refreshRequestSchema,
  RESEND_INTERVAL_SECONDS,
  verifyRequestSchema,
} from '@takeout/domain/account/sign-in';
import { ApiError, parseInput } from '@takeout/domain/api/api-error';
import { MINUTE_MS } from '@takeout/domain/time/japan-time';
import type { Routes } from './router';
import { findOrCreateUser, findSessionUser, issueSession } from './server-state';

const FIRST_CODE = 481_516;

export const authRoutes: Routes = {
  'POST /auth/code': ({ state, body, now }) => {
    const { email, locale } = parseInput(codeRequestSchema, body);
    const last = state.sentCodes.findLast((sent) => sent.email === email);
    const elapsedMs = now.getTime() - (last?.sentAt.getTime() ?? 0);
    if (last && elapsedMs < RESEND_INTERVAL_SECONDS * 1000) return;
    const code = String(FIRST_CODE + state.sentCodes.length);
    state.sentCodes.push({ email, locale, code, sentAt: now, failureCount: 0, isUsed: false });
  },

  'POST /auth/verify': ({ state, body, now }) => {
    const { email, code } = parseInput(verifyRequestSchema, body);
    const sent = state.sentCodes.findLast((other) => other.email === email);
    const elapsedMs = now.getTime() - (sent?.sentAt.getTime() ?? 0);
    if (!sent || sent.isUsed || elapsedMs >= CODE_LIFETIME_MINUTES * MINUTE_MS) {
      throw new ApiError('code_expired', 'The code is expired, used or was never sent');
    }
    if (sent.failureCount >= MAX_ATTEMPTS_PER_CODE) {
      const retryAfterSeconds = Math.max(1, Math.ceil(RESEND_INTERVAL_SECONDS - elapsedMs / 1000));
      throw new ApiError('too_many_attempts', 'The code has no attempts left', {
        retryAfterSeconds,
      });
    }
    if (sent.code !== code) {
      sent.failureCount++;
      throw new ApiError('invalid_code', 'The code does not match');
    }
    sent.isUsed = true;
    return issueSession(state, findOrCreateUser(state, email, now), now);
  },

  'POST /auth/refresh': ({ state, body, now }) => {
    const { refreshToken } = parseInput(refreshRequestSchema, body);
    const user = findSessionUser(state, refreshToken);
    if (!user) throw new ApiError('unauthorized', 'The refresh token is revoked');
    return issueSession(state, user, now, refreshToken);
  },

  'POST /auth/sign-out': ({ state, body }) => {
    state.userIdsByRefreshToken.delete(parseInput(refreshRequestSchema, body).refreshToken);
  },
};
