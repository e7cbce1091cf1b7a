import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { ListingSummary } from '@takeout/domain/listing/listing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createRegion } from '../../services/map-region';
import { useServices } from '../../services/services-context';
import { getListingPinImage } from '../../ui/pin-images';
import { Pressable } from '../../ui/pressable';
import { createStyles } from '../../ui/theme/create-styles';
import { RADII } from '../../ui/theme/tokens';

const VISIBLE_RADIUS_METERS = 200;

interface ListingMapProps {
  listing: Pick<ListingSummary, 'name' | 'category' | 'type' | 'ecoBox'>;
  position: Coordinates;
  /** Opens directions. */
  onPress: () => void;
}

/** A still map of the streets around a listing. */
export function ListingMap({ listing, position, onPress }: ListingMapProps): ReactNode {
  const { t } = useTranslation('map');
  const { MapView } = useServices();
  const styles = useStyles();
  const { name } = listing;
  const image = getListingPinImage({ ...listing, isSelected: false });
  return (
    <Pressable
      aria-label={t('directionsTo', { name })}
      onPress={() => onPress()}
      style={styles.frame}
    >
      <MapView
        // `initialRegion` is read once, and a truck moves to its next stop.
        key={`${position.lat},${position.lng}`}
        initialRegion={createRegion(position, VISIBLE_RADIUS_METERS)}
        accessibilityLabel={t('listingMap', { name })}
        markers={[{ id: 'listing', position, image, accessibilityLabel: name }]}
        isInteractive={false}
        style={StyleSheet.absoluteFill}
      />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    height: 168,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
}));
