import { z } from 'zod';
import { fieldErrorCodeSchema, getFieldErrors, type FieldErrors } from './field-errors';

const HTTP_STATUS_BY_CODE = {
  invalid_input: 400,
  invalid_code: 400,
  code_expired: 400,
  invalid_image: 400,
  image_too_many_pixels: 400,
  not_publishable: 400,
  unauthorized: 401,
  not_owner: 403,
  account_banned: 403,
  listing_suspended: 403,
  not_found: 404,
  listing_not_found: 404,
  id_conflict: 409,
  stop_overlap: 409,
  limit_reached: 409,
  not_open: 409,
  payload_too_large: 413,
  too_many_attempts: 429,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof HTTP_STATUS_BY_CODE;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_CODE) as ApiErrorCode[]),
    message: z.string(),
    fields: z.record(z.string(), fieldErrorCodeSchema).optional(),
  }),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

interface ApiErrorDetails {
  fields?: FieldErrors;
  retryAfterSeconds?: number;
}

/** A refusal by the API. Rules and routes throw it, and the API client rebuilds it from the response. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly status: number;
  readonly fields: FieldErrors | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.code = code;
    this.status = HTTP_STATUS_BY_CODE[code];
    this.fields = details.fields;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }

  toResponse(): ErrorResponse {
    return { error: { code: this.code, message: this.message, fields: this.fields } };
  }
}

export function isApiError(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function createInvalidInputError(fields: FieldErrors): ApiError {
  const summary = Object.entries(fields).map(([field, code]) => `${field} (${code})`);
  return new ApiError('invalid_input', `Invalid fields: ${summary.join(', ')}`, { fields });
}

/** Parses `input`, or throws the 400 that names each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw createInvalidInputError(getFieldErrors(result.error));
  return result.data;
}
