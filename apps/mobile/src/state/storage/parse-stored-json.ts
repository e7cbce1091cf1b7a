import type { z } from 'zod';

/** Returns undefined when `json` is absent, malformed or does not match `schema`. */
export function parseStoredJson<Value>(
  schema: z.ZodType<Value>,
  json: string | null | undefined,
): Value | undefined {
  if (!json) return undefined;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
