import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { useState } from 'react';
import { useAndroidBack } from '../../ui/use-android-back';
import type { PositionedListing } from './pin-groups';

/** The ids of one pin or of a stack of pins, or all results. */
type SelectionTarget = string[] | 'all';

export interface MapSelection {
  /** Empty when nothing is selected, or when no selected listing is among the results any more. */
  listings: PositionedListing[];
  isAll: boolean;
  /** Set when the selection is one pin. */
  singleListing: PositionedListing | undefined;
  /** Null when all results are listed. */
  position: Coordinates | null;
  select: (target: SelectionTarget) => void;
  clear: () => void;
}

/** Android's back action clears the selection before it leaves the tab. */
export function useMapSelection(results: PositionedListing[]): MapSelection {
  const [target, setTarget] = useState<SelectionTarget>([]);
  const isAll = target === 'all';
  const listings = isAll ? results : results.filter(({ id }) => target.includes(id));
  const clearSelection = (): void => setTarget([]);
  useAndroidBack(listings.length > 0, clearSelection);

  return {
    listings,
    isAll,
    singleListing: !isAll && listings.length === 1 ? listings[0] : undefined,
    position: isAll ? null : (listings[0] ?? null),
    select: setTarget,
    clear: clearSelection,
  };
}
