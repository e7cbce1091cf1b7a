import type { Session } from '@takeout/domain/account/sign-in';
import { createApiClient } from '../../src/services/api/api-client';
import type { HttpClientOptions } from '../../src/services/api/http-client';

/** The app's API client with its session in a plain field, which a test can read and replace. */
export function createTestClient(
  { apiUrl, fetch }: HttpClientOptions,
  initialSession: Session | null = null,
) {
  const state = { session: initialSession };
  const apiClient = createApiClient({
    apiUrl,
    fetch,
    sessionStore: {
      getSession: () => state.session,
      saveRefreshedSession: (session) => void (state.session = session),
      expireSession: () => void (state.session = null),
    },
  });
  return Object.assign(state, apiClient);
}

export type TestClient = ReturnType<typeof createTestClient>;
