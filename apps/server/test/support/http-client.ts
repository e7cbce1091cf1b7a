import type { Database } from '../../src/database/database';
import { findOrCreateUser } from '../../src/features/account/user-queries';
import { createSession } from '../../src/features/auth/sessions';

/** Sends requests over a socket. A `body` is sent as JSON, unless it is bytes. */
export function createHttpClient(origin: string, accessToken?: string) {
  return function sendRequest(method: string, path: string, body?: object) {
    const headers = new Headers(accessToken ? { authorization: `Bearer ${accessToken}` } : {});
    const isBytes = body instanceof Uint8Array;
    if (body) headers.set('content-type', isBytes ? 'image/jpeg' : 'application/json');
    return fetch(origin + path, {
      method,
      headers,
      body: isBytes ? new Uint8Array(body) : JSON.stringify(body),
    });
  };
}

export type HttpClient = ReturnType<typeof createHttpClient>;

/** Starts a session of a new user, for a server that runs on the system clock. */
export async function createSystemClockSession(database: Database) {
  const user = await findOrCreateUser(database, `${crypto.randomUUID()}@example.com`, new Date());
  return { user, ...(await createSession(database, user.id, new Date())) };
}
