import { ApiError } from '@takeout/domain/api/api-error';
import type { Fetch } from '../services';
import type { HttpRequest, SendRequest } from './http-types';
import { NetworkError } from './network-error';
import { readResponse, type TextResponse } from './read-response';

const REQUEST_TIMEOUT_MS = 8000;
const UPLOAD_TIMEOUT_MS = 60_000;

export interface HttpClientOptions {
  apiUrl: string;
  fetch: Fetch;
  /** Called after each attempt with whether any response arrived. */
  onReachabilityChange?: (isReachable: boolean) => void;
}

function buildUrl(apiUrl: string, { path, query = {} }: HttpRequest): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) parameters.set(name, String(value));
  }
  const queryString = parameters.toString();
  return queryString ? `${apiUrl}${path}?${queryString}` : `${apiUrl}${path}`;
}

function buildRequestInit({ method, json, image, accessToken }: HttpRequest): RequestInit {
  const headers: Record<string, string> = {};
  if (accessToken) headers.Authorization = `Bearer ${accessToken}`;
  if (image) headers['Content-Type'] = image.contentType;
  if (json !== undefined) headers['Content-Type'] = 'application/json';
  return { method, headers, body: image?.bytes ?? JSON.stringify(json) };
}

function isRetryable(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status === 503);
}

/** Sends requests with a timeout, and one retry after a timeout, a network error or a 502 to 504. */
export function createHttpClient(options: HttpClientOptions): SendRequest {
  const { apiUrl, fetch, onReachabilityChange } = options;

  async function fetchText(request: HttpRequest, signal: AbortSignal): Promise<TextResponse> {
    const response = await fetch(buildUrl(apiUrl, request), {
      ...buildRequestInit(request),
      signal,
    });
    const text = await response.text();
    return { status: response.status, retryAfter: response.headers.get('Retry-After'), text };
  }

  /** The timeout covers the body too, since a weak signal can stall it after the headers. */
  async function fetchWithTimeout(request: HttpRequest): Promise<TextResponse> {
    const controller = new AbortController();
    const abortAttempt = (): void => controller.abort();
    const abortRejection = new Promise<never>((_, reject) => {
      controller.signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
    const timer = setTimeout(abortAttempt, request.image ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
    request.signal?.addEventListener('abort', abortAttempt);
    try {
      return await Promise.race([abortRejection, fetchText(request, controller.signal)]);
    } finally {
      clearTimeout(timer);
      request.signal?.removeEventListener('abort', abortAttempt);
    }
  }

  async function sendAttempt(request: HttpRequest): Promise<unknown> {
    const description = `${request.method} ${request.path}`;
    if (request.signal?.aborted) throw new Error(`${description} was cancelled`);
    const response = await fetchWithTimeout(request).catch((cause: unknown) => {
      if (request.signal?.aborted) throw new Error(`${description} was cancelled`, { cause });
      onReachabilityChange?.(false);
      throw new NetworkError(`${description} received no response`, { cause });
    });
    onReachabilityChange?.(true);
    return readResponse(response);
  }

  return (request) =>
    sendAttempt(request).catch((error: unknown) => {
      if (!isRetryable(error)) throw error;
      return sendAttempt(request);
    });
}
