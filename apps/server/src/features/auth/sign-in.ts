import type { Session } from '@takeout/domain/account/sign-in';
import { ApiError } from '@takeout/domain/api/api-error';
import type { Dependencies } from '../../dependencies';
import { findOrCreateUser, getUser } from '../account/user-queries';
import { isBanned } from '../moderation/ban-queries';
import { hashEmail } from './keyed-hashes';
import { createSession, extendSession } from './sessions';

/** Starts a session for an address that has proved itself. The first one creates the account. */
export function signIn({ database, clock, config }: Dependencies, email: string): Promise<Session> {
  return database.transaction().execute(async (transaction) => {
    // This locks the user's row, so a concurrent ban is either seen here or revokes this session.
    const user = await findOrCreateUser(transaction, email, clock.now());
    if (await isBanned(transaction, hashEmail(config.authSecret, email))) {
      throw new ApiError('account_banned', 'The address is banned');
    }
    return { ...(await createSession(transaction, user.id, clock.now())), user };
  });
}

export function refreshSession(
  { database, clock }: Dependencies,
  refreshToken: string,
): Promise<Session> {
  return database.transaction().execute(async (transaction) => {
    const session = await extendSession(transaction, refreshToken, clock.now());
    if (!session) throw new ApiError('unauthorized', 'The refresh token is expired or revoked');
    const user = await getUser(transaction, session.userId);
    return { accessToken: session.accessToken, refreshToken, user };
  });
}
