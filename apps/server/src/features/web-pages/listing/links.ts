import type { Coordinates } from '@takeout/domain/geo/coordinates';

export const APP_URL = 'takeoutfinder://';

export function getDeepLink(listingId: string): string {
  return `${APP_URL}l/${listingId}`;
}

/** Opens the Google Maps app where it is installed, and its website elsewhere. */
export function getDirectionsUrl({ lat, lng }: Coordinates): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=walking`;
}
