import { idSchema } from '@takeout/domain/api/common-schemas';

const LISTING_LINK_PATTERN = /^takeoutfinder:\/{2,3}l\/([^/?#]+)\/?(?:[?#].*)?$/i;

/** Returns the id in `takeoutfinder://l/<id>`, or null for any other URL. */
export function parseListingLink(url: string): string | null {
  return idSchema.safeParse(LISTING_LINK_PATTERN.exec(url)?.[1]).data ?? null;
}
