import { sessionSchema, type Session } from '@takeout/domain/account/sign-in';
import type { SecureStorage } from '../../services/device';
import { parseStoredJson } from '../storage/parse-stored-json';

const SESSION_KEY = 'session';

export async function readStoredSession(secureStorage: SecureStorage): Promise<Session | null> {
  return parseStoredJson(sessionSchema, await secureStorage.getItem(SESSION_KEY)) ?? null;
}

export function writeStoredSession(
  secureStorage: SecureStorage,
  session: Session | null,
): Promise<void> {
  return session
    ? secureStorage.setItem(SESSION_KEY, JSON.stringify(session))
    : secureStorage.deleteItem(SESSION_KEY);
}
