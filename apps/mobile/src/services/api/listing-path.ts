/** Encodes `listingId`, which can come from a deep link. */
export function getListingPath(listingId: string, subpath = ''): string {
  return `/listings/${encodeURIComponent(listingId)}${subpath}`;
}
