import { useFocusEffect } from '@react-navigation/native';
import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { PlacedListing } from './pin-groups';

/** The ids of one pin or of a stack of pins, or all results. */
type SelectionTarget = string[] | 'all';

export interface MapSelection {
  /** Empty when nothing is selected, or when no selected listing is among the results any more. */
  listings: PlacedListing[];
  isAll: boolean;
  /** Set when the selection is one pin. */
  singleListing: PlacedListing | undefined;
  /** Null when all results are listed. */
  position: Coordinates | null;
  select: (target: SelectionTarget) => void;
  clear: () => void;
}

/** Android's back action clears the selection before it leaves the tab. */
export function useMapSelection(results: PlacedListing[]): MapSelection {
  const [target, setTarget] = useState<SelectionTarget>([]);
  const isAll = target === 'all';
  const listings = isAll ? results : results.filter(({ id }) => target.includes(id));
  const hasSelection = listings.length > 0;

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !hasSelection) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setTarget([]);
        return true;
      });
      return () => subscription.remove();
    }, [hasSelection]),
  );

  return {
    listings,
    isAll,
    singleListing: !isAll && listings.length === 1 ? listings[0] : undefined,
    position: isAll ? null : (listings[0] ?? null),
    select: setTarget,
    clear: () => setTarget([]),
  };
}
