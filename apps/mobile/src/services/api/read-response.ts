import { ApiError, errorResponseSchema, type ApiErrorCode } from '@takeout/domain/api/api-error';

/** Statuses with which a proxy in front of the API answers, in a format of its own. */
const CODE_BY_PROXY_STATUS: Record<number, ApiErrorCode> = {
  413: 'payload_too_large',
  429: 'rate_limited',
  502: 'service_unavailable',
  503: 'service_unavailable',
  504: 'service_unavailable',
};

export interface TextResponse {
  status: number;
  retryAfter: string | null;
  text: string;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns the JSON body of a 2xx response, and throws an `ApiError` for any other status. */
export function readResponse({ status, retryAfter, text }: TextResponse): unknown {
  const body = parseJson(text);
  if (status >= 200 && status < 300) return body;

  const retryAfterSeconds = Number(retryAfter) || undefined;
  const error = errorResponseSchema.safeParse(body).data?.error;
  if (error) {
    throw new ApiError(error.code, error.message, { fields: error.fields, retryAfterSeconds });
  }
  throw new ApiError(
    CODE_BY_PROXY_STATUS[status] ?? 'internal_error',
    `Received status ${status} without an API error body`,
    { retryAfterSeconds },
  );
}
