export interface ImageUpload {
  bytes: ArrayBuffer;
  contentType: string;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Parameters whose value is undefined are omitted. */
  query?: Record<string, string | number | boolean | undefined>;
  json?: unknown;
  image?: ImageUpload;
  accessToken?: string;
  signal?: AbortSignal;
}

/** Resolves with the unvalidated JSON body, or undefined for an empty body. */
export type SendRequest = (request: HttpRequest) => Promise<unknown>;
