import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { NearbyListing } from '@takeout/domain/nearby/nearby-query';
import Supercluster from 'supercluster';
import { TILE_SIZE } from './map-framing';

/** In points. A little more than the visible width of a pin. */
const CLUSTER_RADIUS = 44;
/** Pins that still overlap at this zoom, about 20 m apart, count as being at one coordinate. */
const MAX_CLUSTER_ZOOM = 18;

export type PlacedListing = NearbyListing & Coordinates;

export type PinGroup =
  | { kind: 'single'; id: string; position: Coordinates; listing: PlacedListing }
  /** Zooming in splits a "cluster". No zoom splits a "stack". */
  | { kind: 'cluster' | 'stack'; id: string; position: Coordinates; listings: PlacedListing[] };

export function isPlaced(listing: NearbyListing): listing is PlacedListing {
  return listing.lat !== null && listing.lng !== null;
}

/** Merges the pins that would overlap at `zoom`. Each listing is in exactly one group. */
export function groupPins(listings: PlacedListing[], zoom: number): PinGroup[] {
  const index = new Supercluster<{ listing: PlacedListing }, object>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    listings.map((listing) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [listing.lng, listing.lat] },
      properties: { listing },
    })),
  );

  const features = index.getClusters([-180, -90, 180, 90], Math.min(zoom, MAX_CLUSTER_ZOOM));
  return features.map(({ geometry, properties }) => {
    const [lng, lat] = geometry.coordinates as [number, number];
    const position = { lat, lng };
    if ('listing' in properties) {
      return { kind: 'single', id: properties.listing.id, position, listing: properties.listing };
    }
    const clusterId = properties.cluster_id;
    const members = index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.listing);
    return {
      kind: index.getClusterExpansionZoom(clusterId) > MAX_CLUSTER_ZOOM ? 'stack' : 'cluster',
      // Unlike `clusterId`, this id lasts as long as the members do, and so does the native marker.
      id: `${members[0]?.id}+${members.length}`,
      position,
      listings: members,
    };
  });
}
