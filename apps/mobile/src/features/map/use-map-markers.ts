import { formatDistance } from '@takeout/domain/geo/distance';
import { getCategoryLabel, getListingTypeLabel } from '@takeout/domain/labels/category-labels';
import { getStatusLabel } from '@takeout/domain/labels/status-labels';
import { isKnownClosed } from '@takeout/domain/status/known-closed';
import { getOpenStatus } from '@takeout/domain/status/open-status';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import type { MapMarker } from '../../services/map-view';
import { useReferencePosition } from '../../state/location/use-reference-point';
import { useNow } from '../../state/now';
import { getClusterPinImage, getListingPinImage } from '../../ui/pin-images';
import type { PinGroup, PositionedListing } from './pin-groups';

export const CLOSED_PIN_OPACITY = 0.55;

const Z_INDEX = { closed: 1, open: 2, cluster: 3, selected: 4 };

/** `selectedListing` always has a marker of its own, above the cluster that may contain it. */
export function useMapMarkers(
  groups: PinGroup[],
  selectedListing: PositionedListing | undefined,
): MapMarker[] {
  const { t } = useTranslation(['map', 'listing']);
  const locale = useLocale();
  const now = useNow();
  const hasReferencePoint = useReferencePosition() !== null;

  function createListingMarker(listing: PositionedListing): MapMarker {
    const isSelected = listing.id === selectedListing?.id;
    const status = getOpenStatus(listing, now);
    const isFaded = isKnownClosed(status);
    const description = [
      listing.name,
      listing.category && getCategoryLabel(listing.category, locale),
      getListingTypeLabel(listing.type, locale),
      listing.ecoBox && t('listing:ecoBox'),
      getStatusLabel(status, now, locale).word,
      hasReferencePoint && formatDistance(listing.distanceMeters),
    ];
    return {
      id: listing.id,
      position: listing,
      image: getListingPinImage({ ...listing, isSelected }),
      accessibilityLabel: description.filter(Boolean).join(', '),
      opacity: isFaded && !isSelected ? CLOSED_PIN_OPACITY : 1,
      zIndex: isSelected ? Z_INDEX.selected : Z_INDEX[isFaded ? 'closed' : 'open'],
    };
  }

  function createMarker(group: PinGroup): MapMarker {
    if (group.kind === 'single') return createListingMarker(group.listing);
    const count = group.listings.length;
    return {
      id: group.id,
      position: group.position,
      image: getClusterPinImage(count),
      accessibilityLabel: t(`${group.kind}Pin`, { count }),
      zIndex: Z_INDEX.cluster,
    };
  }

  const markers = groups.map(createMarker);
  if (selectedListing && !groups.some(({ id }) => id === selectedListing.id)) {
    markers.push(createListingMarker(selectedListing));
  }
  return markers;
}
