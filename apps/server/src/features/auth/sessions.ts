import { createHash, randomBytes } from 'node:crypto';
import { ACCESS_TOKEN_LIFETIME_MINUTES, type Session } from '@takeout/domain/account/sign-in';
import { DAY_MS, MINUTE_MS } from '@takeout/domain/time/japan-time';
import type { Queryable } from '../../database/database';

const TOKEN_BYTE_COUNT = 32;
const ACCESS_TOKEN_LIFETIME_MS = ACCESS_TOKEN_LIFETIME_MINUTES * MINUTE_MS;
const REFRESH_TOKEN_LIFETIME_MS = 180 * DAY_MS;

function createToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** Tokens are random and long, so their hash needs no key. */
function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Earlier access tokens of the session stay valid, so a repeated refresh breaks no request. */
async function createAccessToken(
  database: Queryable,
  sessionId: string,
  now: Date,
): Promise<string> {
  const accessToken = createToken();
  const expiresAt = new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS);
  await database
    .insertInto('accessTokens')
    .values({ tokenHash: hashToken(accessToken), sessionId, expiresAt })
    .execute();
  return accessToken;
}

function getSessionExpiry(now: Date): Date {
  return new Date(now.getTime() + REFRESH_TOKEN_LIFETIME_MS);
}

export async function createSession(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<Omit<Session, 'user'>> {
  const refreshToken = createToken();
  const session = await database
    .insertInto('sessions')
    .values({ userId, refreshTokenHash: hashToken(refreshToken), expiresAt: getSessionExpiry(now) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { accessToken: await createAccessToken(database, session.id, now), refreshToken };
}

/** Extends the session and issues an access token. Undefined if it is expired or revoked. */
export async function extendSession(
  transaction: Queryable,
  refreshToken: string,
  now: Date,
): Promise<{ accessToken: string; userId: string } | undefined> {
  const session = await transaction
    .updateTable('sessions')
    .set({ expiresAt: getSessionExpiry(now) })
    .where('refreshTokenHash', '=', hashToken(refreshToken))
    .where('expiresAt', '>', now)
    .returning(['id', 'userId'])
    .executeTakeFirst();
  if (!session) return undefined;
  const accessToken = await createAccessToken(transaction, session.id, now);
  return { accessToken, userId: session.userId };
}

export async function findAccessTokenUserId(
  database: Queryable,
  accessToken: string,
  now: Date,
): Promise<string | undefined> {
  const session = await database
    .selectFrom('accessTokens')
    .innerJoin('sessions', 'sessions.id', 'accessTokens.sessionId')
    .select('sessions.userId')
    .where('accessTokens.tokenHash', '=', hashToken(accessToken))
    .where('accessTokens.expiresAt', '>', now)
    .executeTakeFirst();
  return session?.userId;
}

export async function deleteSession(database: Queryable, refreshToken: string): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('refreshTokenHash', '=', hashToken(refreshToken))
    .execute();
}

export async function deleteUserSessions(database: Queryable, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
}
