import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { getDistanceMeters } from '@takeout/domain/geo/distance';
import type { NearbyListing } from '@takeout/domain/nearby/nearby-query';
import Supercluster from 'supercluster';
import { TILE_SIZE } from './map-framing';

/** In points. Pins that are closer than this hide a part of each other's icon. */
const CLUSTER_RADIUS = 30;
const MAX_CLUSTER_ZOOM = 19;
/** Pins this close to their centre count as being at one coordinate. */
const STACK_RADIUS_METERS = 10;

export type PositionedListing = NearbyListing & Coordinates;

export type PinGroup =
  | { kind: 'single'; id: string; position: Coordinates; listing: PositionedListing }
  /** Zooming in splits a "cluster". The pins of a "stack" are at one coordinate. */
  | { kind: 'cluster' | 'stack'; id: string; position: Coordinates; listings: PositionedListing[] };

export function hasPosition(listing: NearbyListing): listing is PositionedListing {
  return listing.lat !== null && listing.lng !== null;
}

/** Merges the pins that would overlap at `zoom`. Each listing is in exactly one group. */
export function groupPins(listings: PositionedListing[], zoom: number): PinGroup[] {
  const clampedZoom = Math.min(zoom, MAX_CLUSTER_ZOOM);
  const index = new Supercluster<{ listing: PositionedListing }, object>({
    radius: CLUSTER_RADIUS,
    // Supercluster rounds the zoom down, so the fraction scales its tiles instead.
    extent: TILE_SIZE * 2 ** (clampedZoom % 1),
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    listings.map((listing) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [listing.lng, listing.lat] },
      properties: { listing },
    })),
  );

  const features = index.getClusters([-180, -90, 180, 90], clampedZoom);
  return features.map(({ geometry, properties }) => {
    const [lng, lat] = geometry.coordinates as [number, number];
    const position = { lat, lng };
    if ('listing' in properties) {
      return { kind: 'single', id: properties.listing.id, position, listing: properties.listing };
    }
    const clusterId = properties.cluster_id;
    const members = index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.listing);
    const isStack = members.every(
      (member) => getDistanceMeters(position, member) <= STACK_RADIUS_METERS,
    );
    return {
      kind: isStack ? 'stack' : 'cluster',
      // Unlike `clusterId`, this id lasts as long as the members do, and so does the native marker.
      id: `${members[0]?.id}+${members.length}`,
      position,
      listings: members,
    };
  });
}
