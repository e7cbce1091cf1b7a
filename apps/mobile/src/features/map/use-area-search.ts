import { useAtomValue } from 'jotai';
import { useState } from 'react';
import type { MapRegion } from '../../services/map-view';
import { filtersAtom } from '../../state/filters';
import type { MapArea } from '../../state/listings/use-map-listings';
import { useReferencePoint, useReferencePosition } from '../../state/location/use-reference-point';
import { placeChoiceCountAtom } from '../../state/places/place-choice-count';
import { getSearchArea } from './map-framing';

interface AreaState {
  /** Set by "Search this area". */
  searchedArea: MapArea | null;
  /** The camera follows the reference point until the user moves it or selects a pin. */
  isFollowing: boolean;
  canSearchArea: boolean;
}

const INITIAL_STATE: AreaState = { searchedArea: null, isFollowing: true, canSearchArea: false };

export interface AreaSearch extends AreaState {
  /** `searchedArea`, or else the filter's radius around the reference point. */
  area: MapArea | null;
  stopFollowing: () => void;
  offerAreaSearch: () => void;
  searchRegion: (region: MapRegion) => void;
  reset: () => void;
}

/** Decides which area the map queries. Choosing a place or a radius resets it; walking does not. */
export function useAreaSearch(): AreaSearch {
  const { radiusKm } = useAtomValue(filtersAtom);
  const referencePosition = useReferencePosition();
  const resetKey = [useReferencePoint().kind, useAtomValue(placeChoiceCountAtom), radiusKm].join();
  const [previousResetKey, setPreviousResetKey] = useState(resetKey);
  const [state, setState] = useState(INITIAL_STATE);
  if (resetKey !== previousResetKey) {
    setPreviousResetKey(resetKey);
    setState(INITIAL_STATE);
  }

  return {
    ...state,
    area: state.searchedArea ?? (referencePosition && { ...referencePosition, radiusKm }),
    stopFollowing: () => setState((previous) => ({ ...previous, isFollowing: false })),
    offerAreaSearch: () =>
      setState((previous) => ({ ...previous, isFollowing: false, canSearchArea: true })),
    searchRegion: (region) =>
      setState({ searchedArea: getSearchArea(region), isFollowing: false, canSearchArea: false }),
    reset: () => setState(INITIAL_STATE),
  };
}
