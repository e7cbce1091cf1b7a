import type { FastifyInstance, InjectOptions } from 'fastify';

type Payload = InjectOptions['payload'];

/** Sends requests without a socket: as a guest, or as the user whose `accessToken` is given. */
export function createTestClient(server: FastifyInstance, accessToken?: string) {
  const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};

  function sendRequest(options: InjectOptions) {
    return server.inject({ ...options, headers: { ...headers, ...options.headers } });
  }

  return {
    sendRequest,
    get: (url: string, query?: InjectOptions['query']) => sendRequest({ url, query }),
    post: (url: string, payload?: Payload) => sendRequest({ method: 'POST', url, payload }),
    put: (url: string, payload?: Payload) => sendRequest({ method: 'PUT', url, payload }),
    patch: (url: string, payload?: Payload) => sendRequest({ method: 'PATCH', url, payload }),
    delete: (url: string) => sendRequest({ method: 'DELETE', url }),
  };
}

export type TestClient = ReturnType<typeof createTestClient>;
