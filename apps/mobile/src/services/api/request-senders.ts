import { sessionSchema, type Session } from '@takeout/domain/account/sign-in';
import { ApiError, isApiError } from '@takeout/domain/api/api-error';
import type { HttpRequest, SendRequest } from './http-types';

export interface SessionStore {
  getSession(): Session | null;
  /** Called only for the session that is still the current one. */
  saveRefreshedSession(session: Session): void;
  /** Called when the server refuses the current session's refresh token. */
  expireSession(): void;
}

export interface RequestSenders {
  sendAsGuest: SendRequest;
  /** Throws an "unauthorized" `ApiError` when there is no valid session. */
  sendAsUser: SendRequest;
  /** Repeats the request as a guest when the session cannot be refreshed. */
  sendAsUserOrGuest: SendRequest;
}

/** A request stays with the session that started it, even if the account changes before its retry. */
export function createRequestSenders(send: SendRequest, store: SessionStore): RequestSenders {
  const refreshesByToken = new Map<string, Promise<Session>>();

  function isCurrentSession(refreshToken: string): boolean {
    return store.getSession()?.refreshToken === refreshToken;
  }

  async function requestRefresh(refreshToken: string): Promise<Session> {
    try {
      const body = await send({ method: 'POST', path: '/auth/refresh', json: { refreshToken } });
      const session = sessionSchema.parse(body);
      if (isCurrentSession(refreshToken)) store.saveRefreshedSession(session);
      return session;
    } catch (error) {
      if (isApiError(error, 'unauthorized') && isCurrentSession(refreshToken)) {
        store.expireSession();
      }
      throw error;
    } finally {
      refreshesByToken.delete(refreshToken);
    }
  }

  /** Joins a refresh in progress, or reuses one that finished after the request was sent. */
  async function refreshSession({ accessToken, refreshToken }: Session): Promise<Session> {
    const current = store.getSession();
    if (current?.refreshToken === refreshToken && current.accessToken !== accessToken) {
      return current;
    }
    const refresh = refreshesByToken.get(refreshToken) ?? requestRefresh(refreshToken);
    refreshesByToken.set(refreshToken, refresh);
    return refresh;
  }

  async function sendWithRefresh(
    request: HttpRequest,
    session: Session,
    refresh: (session: Session) => Promise<Session | null>,
  ): Promise<unknown> {
    try {
      return await send({ ...request, accessToken: session.accessToken });
    } catch (error) {
      if (!isApiError(error, 'unauthorized')) throw error;
      return send({ ...request, accessToken: (await refresh(session))?.accessToken });
    }
  }

  return {
    sendAsGuest: send,
    async sendAsUser(request) {
      const session = store.getSession();
      if (!session) throw new ApiError('unauthorized', `${request.path} requires a session`);
      return sendWithRefresh(request, session, refreshSession);
    },
    sendAsUserOrGuest(request) {
      const session = store.getSession();
      if (!session) return send(request);
      return sendWithRefresh(request, session, (stale) => refreshSession(stale).catch(() => null));
    },
  };
}
