import { useMemo } from 'react';
import { useMapListings, type MapListings } from '../../state/listings/use-map-listings';
import { useReferencePoint, useReferencePosition } from '../../state/location/use-reference-point';
import { getOverviewRadiusMeters } from './map-framing';
import { hasPosition, type PositionedListing } from './pin-groups';
import { useAreaSearch, type AreaSearch } from './use-area-search';
import { useMapCamera, type MapCameraState } from './use-map-camera';
import { useMapSelection, type MapSelection } from './use-map-selection';

export interface MapModel {
  areaSearch: AreaSearch;
  results: MapListings;
  listings: PositionedListing[];
  selection: MapSelection;
  camera: MapCameraState;
}

/** Connects the queried area, its results, the selection and the camera. */
export function useMapModel(bottomPadding: number): MapModel {
  const areaSearch = useAreaSearch();
  const { area, isFollowing } = areaSearch;
  const results = useMapListings(area, useReferencePosition());
  const listings = useMemo(() => results.listings.filter(hasPosition), [results.listings]);
  const isUnavailable = useReferencePoint().kind === 'unavailable';
  const selection = useMapSelection(listings);
  const camera = useMapCamera({
    showsJapan: isFollowing && isUnavailable,
    overviewCenter: isFollowing && !selection.isAll ? area : null,
    overviewRadiusMeters:
      area && results.status !== 'loading' ? getOverviewRadiusMeters(area, listings) : null,
    selectedPosition: isFollowing ? null : selection.position,
    bottomPadding,
  });
  return { areaSearch, results, listings, selection, camera };
}
