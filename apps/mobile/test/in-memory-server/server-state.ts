import { randomUUID } from 'node:crypto';
import { ACCESS_TOKEN_LIFETIME_MINUTES, type Session } from '@takeout/domain/account/sign-in';
import type { Locale, User } from '@takeout/domain/account/user';
import type { Listing } from '@takeout/domain/listing/listing';
import type { ReportInput } from '@takeout/domain/moderation/report';
import type { Place } from '@takeout/domain/places/place';
import { MINUTE_MS } from '@takeout/domain/time/japan-time';

export interface SentCode {
  email: string;
  locale: Locale;
  code: string;
  sentAt: Date;
  failureCount: number;
  isUsed: boolean;
}

export function createServerState() {
  return {
    users: new Map<string, User>(),
    userIdsByRefreshToken: new Map<string, string>(),
    accessTokens: new Map<string, { refreshToken: string; expiresAt: number }>(),
    sentCodes: [] as SentCode[],
    listings: new Map<string, Listing>(),
    deletedListingIds: new Set<string>(),
    /** Oldest first. */
    favourites: [] as { userId: string; listingId: string }[],
    reports: new Map<string, ReportInput & { listingId: string }>(),
    places: [] as Place[],
  };
}

export type ServerState = ReturnType<typeof createServerState>;

export function findOrCreateUser(state: ServerState, email: string, now: Date): User {
  const user = [...state.users.values()].find((other) => other.email === email) ?? {
    id: randomUUID(),
    authId: randomUUID(),
    email,
    displayName: '',
    role: 'diner',
    termsAcceptedAt: null,
    createdAt: now.toISOString(),
  };
  state.users.set(user.id, user);
  return user;
}

export function issueSession(
  state: ServerState,
  user: User,
  now: Date,
  refreshToken: string = randomUUID(),
): Session {
  const accessToken = randomUUID();
  const expiresAt = now.getTime() + ACCESS_TOKEN_LIFETIME_MINUTES * MINUTE_MS;
  state.userIdsByRefreshToken.set(refreshToken, user.id);
  state.accessTokens.set(accessToken, { refreshToken, expiresAt });
  return { accessToken, refreshToken, user };
}

export function findSessionUser(state: ServerState, refreshToken: string): User | undefined {
  return state.users.get(state.userIdsByRefreshToken.get(refreshToken) ?? '');
}

export function deleteListing(state: ServerState, listingId: string) {
  state.listings.delete(listingId);
  state.deletedListingIds.add(listingId);
  state.favourites = state.favourites.filter((favourite) => favourite.listingId !== listingId);
}
