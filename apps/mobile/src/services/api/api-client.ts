import { createAccountApi, type AccountApi } from './account-api';
import { createBrowseApi, type BrowseApi } from './browse-api';
import { createHttpClient, type HttpClientOptions } from './http-client';
import { createOperatorApi, type OperatorApi } from './operator-api';
import { createRequestSenders, type SessionStore } from './request-senders';

/** Methods reject with an `ApiError` for a refusal, and a `NetworkError` when no response arrives. */
export type ApiClient = AccountApi & BrowseApi & OperatorApi;

export function createApiClient(
  options: HttpClientOptions & { sessionStore: SessionStore },
): ApiClient {
  const senders = createRequestSenders(createHttpClient(options), options.sessionStore);
  return {
    ...createAccountApi(senders),
    ...createBrowseApi(senders),
    ...createOperatorApi(senders),
  };
}
