import { PIN_IMAGES } from '../../assets/pins/images';
import { CLUSTER_COUNT_STEPS, getListingPinName, type ListingPinSpec } from './pin-specs';

export function getListingPinImage(spec: ListingPinSpec): number {
  return PIN_IMAGES[getListingPinName(spec)];
}

export function getClusterPinImage(listingCount: number): number {
  const step =
    CLUSTER_COUNT_STEPS.findLast((count) => count <= listingCount) ?? CLUSTER_COUNT_STEPS[0];
  return PIN_IMAGES[`cluster_${step}`];
}
