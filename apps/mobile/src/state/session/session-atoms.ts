import type { Session } from '@takeout/domain/account/sign-in';
import type { User } from '@takeout/domain/account/user';
import { replaceEqualDeep } from '@tanstack/react-query';
import { atom } from 'jotai';
import { updateFavouritesAtom } from '../favourites/favourite-atoms';
import { localUserIdAtom } from '../storage/persisted-atom';
import { deleteUserValuesAtom } from '../storage/persisted-values';

export const sessionAtom = atom<Session | null>(null);

export const userAtom = atom((get) => get(sessionAtom)?.user ?? null);

export const userIdAtom = atom((get) => get(userAtom)?.id ?? null);

/** The server refused the refresh token. The user's favourites stay visible, read-only. */
export const isSessionExpiredAtom = atom(
  (get) => get(sessionAtom) === null && get(localUserIdAtom) !== null,
);

export const saveSessionAtom = atom(null, (get, set, session: Session) => {
  // Keeps the identity of an unchanged user, so that a token refresh re-renders nothing.
  set(sessionAtom, (previous) => replaceEqualDeep(previous, session));
  if (get(localUserIdAtom) !== session.user.id) set(localUserIdAtom, session.user.id);
});

/** Ignores a `user` that arrives after the account has changed. */
export const saveUserAtom = atom(null, (get, set, user: User) => {
  const session = get(sessionAtom);
  if (session?.user.id === user.id) set(saveSessionAtom, { ...session, user });
});

/** Ends the session and deletes the user's favourites, queued changes and drafts from the device. */
export const clearAccountAtom = atom(null, (get, set) => {
  const userId = get(localUserIdAtom);
  if (userId === null) return;
  set(updateFavouritesAtom, userId, () => []);
  set(deleteUserValuesAtom, userId);
  set(localUserIdAtom, null);
  set(sessionAtom, null);
});
