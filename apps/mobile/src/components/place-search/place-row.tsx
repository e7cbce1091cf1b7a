import type { Place } from '@takeout/domain/places/place';
import type { ReactNode } from 'react';
import { useLocale } from '../../i18n/use-locale';
import type { IconName } from '../../ui/icon';
import { ListItem } from '../../ui/list-item';
import { getPlaceLabel } from './place-label';
import { RowIcon } from './row-icon';

const ICON_BY_PLACE_TYPE: Record<Place['placeType'], IconName> = {
  prefecture: 'map',
  municipality: 'location_city',
  station: 'train',
  town: 'location_on',
  address: 'storefront',
};

interface PlaceRowProps {
  place: Place;
  /** Defaults to the icon of the place's type. */
  icon?: IconName;
  onSelect: (place: Place) => void;
}

export function PlaceRow({
  place,
  icon = ICON_BY_PLACE_TYPE[place.placeType],
  onSelect,
}: PlaceRowProps): ReactNode {
  const { name, area } = getPlaceLabel(place, useLocale());
  // A romanised name is followed by the Japanese one, which is what signs show.
  const details = [name !== place.name && place.name, area];
  return (
    <ListItem
      title={name}
      subtitle={details.filter(Boolean).join(' · ') || undefined}
      leading={<RowIcon name={icon} />}
      hasChevron={false}
      onPress={() => onSelect(place)}
    />
  );
}
