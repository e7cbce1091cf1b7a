import { localeSchema, type Locale } from '@takeout/domain/account/user';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

const languageQuerySchema = z.object({ lang: localeSchema });

/**
 * `?lang` precedes Accept-Language. A request with neither, such as a link preview's, gets
 * Japanese, and a browser that accepts neither language gets English.
 */
export function getRequestLocale(request: FastifyRequest): Locale {
  const queryLocale = languageQuerySchema.safeParse(request.query).data?.lang;
  return queryLocale ?? (request.language(['ja', 'en']) === 'ja' ? 'ja' : 'en');
}
