import { localeSchema } from '@takeout/domain/account/user';
import { parseJapanTime } from '@takeout/domain/time/japan-time';
import { z } from 'zod';

const SHIBUYA_STATION = '35.658,139.7016';

const positionSchema = z
  .string()
  .regex(/^(none|-?\d+(\.\d+)?,-?\d+(\.\d+)?)$/, 'must be "lat,lng" or "none"')
  .transform((text) => {
    if (text === 'none') return null;
    const [lat, lng] = text.split(',');
    return { lat: Number(lat), lng: Number(lng) };
  });

/** The query parameters of the preview page. */
const previewOptionsSchema = z.object({
  /** "none" is a device that never gets a fix. */
  position: positionSchema.prefault(SHIBUYA_STATION),
  permission: z.enum(['granted', 'denied']).default('granted'),
  /** The language of the device. Defaults to the browser's. */
  language: localeSchema.optional(),
  /** Stops the clock at "YYYY-MM-DD HH:mm" in Japan time. */
  now: z.string().transform(parseJapanTime).optional(),
  fontScale: z.coerce.number().min(0.5).max(4).default(1),
  /** The deep link that launches the app. */
  link: z.string().optional(),
  /** The screen to start on, as JSON: `{"name":"ListingDetail","params":{"listingId":"…"}}`. */
  route: z.string().optional(),
  onboarding: z.enum(['show', 'skip']).default('show'),
  apiUrl: z.url().optional(),
});

export type PreviewOptions = z.output<typeof previewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const result = previewOptionsSchema.safeParse(
    Object.fromEntries(new URLSearchParams(queryString)),
  );
  if (!result.success) throw new Error(`Invalid query parameter: ${z.prettifyError(result.error)}`);
  return result.data;
}
