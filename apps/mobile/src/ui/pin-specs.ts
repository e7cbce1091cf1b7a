import type { Category } from '@takeout/domain/listing/category';
import type { ListingType } from '@takeout/domain/listing/listing';

/** In points, including the transparent margin for the shadow and the leaf. */
export const PIN_SIZES = {
  listing: { width: 48, height: 48 },
  selected: { width: 68, height: 68 },
  cluster: { width: 48, height: 48 },
} as const;

/** Ascending. A cluster shows the largest of these that does not exceed its count. */
export const CLUSTER_COUNT_STEPS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100] as const;

export interface ListingPinSpec {
  category: Category | null;
  type: ListingType;
  ecoBox: boolean;
  isSelected: boolean;
}

type ListingPinName = `${Category}_${ListingType}${'_eco' | ''}${'_selected' | ''}`;

export function getListingPinName(spec: ListingPinSpec): ListingPinName {
  const { category, type, ecoBox, isSelected } = spec;
  return `${category ?? 'other'}_${type}${ecoBox ? '_eco' : ''}${isSelected ? '_selected' : ''}`;
}
