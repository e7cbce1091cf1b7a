import type { ListingSummary } from '@takeout/domain/listing/listing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useFavouriteActions } from '../state/favourites/use-favourite-actions';
import { useIsFavourite } from '../state/favourites/use-is-favourite';
import { IconButton, type IconButtonVariant } from '../ui/icon-button';

const PRESS_SCALE = 1.25;

interface FavouriteButtonProps {
  listing: ListingSummary;
  variant?: IconButtonVariant;
}

export function FavouriteButton({ listing, variant = 'plain' }: FavouriteButtonProps): ReactNode {
  const { t } = useTranslation('favourites');
  const isFavourite = useIsFavourite(listing.id);
  const { addFavourite, removeFavourite } = useFavouriteActions();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const inactiveColor = variant === 'plain' ? 'secondaryText' : undefined;

  function toggleFavourite(): void {
    if (isFavourite) {
      removeFavourite(listing.id);
      return;
    }
    // Reanimated skips the animation under Reduce Motion.
    scale.set(
      withSequence(withTiming(PRESS_SCALE, { duration: 100 }), withTiming(1, { duration: 180 })),
    );
    addFavourite(listing);
  }

  return (
    <Animated.View style={scaleStyle}>
      <IconButton
        icon={isFavourite ? 'favorite-fill' : 'favorite'}
        color={isFavourite ? 'accent' : inactiveColor}
        label={t(isFavourite ? 'removeLabel' : 'addLabel', { name: listing.name })}
        variant={variant}
        onPress={toggleFavourite}
      />
    </Animated.View>
  );
}
