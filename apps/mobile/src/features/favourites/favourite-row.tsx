import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ListingRow } from '../../components/listing-row/listing-row';
import type { FavouriteEntry } from '../../state/favourites/favourite-entry';
import { useFavouriteActions } from '../../state/favourites/use-favourite-actions';
import { useSession } from '../../state/session/use-session';
import { Icon } from '../../ui/icon';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/tokens';
import { UnavailableRow } from './unavailable-row';

interface FavouriteRowProps extends Pick<FavouriteEntry, 'listingId' | 'name' | 'listing'> {
  origin: Coordinates | null;
}

/** A swipe to the left reveals "Remove". Screen readers use the row's favourite button instead. */
export const FavouriteRow = memo(function FavouriteRow({
  listingId,
  name,
  listing,
  origin,
}: FavouriteRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user } = useSession();
  const { removeFavourite } = useFavouriteActions();
  const removeRow = (): void => removeFavourite(listingId);

  return (
    <ReanimatedSwipeable
      testID="favourite-row"
      enabled={user !== null}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <Pressable aria-hidden focusable={false} onPress={removeRow} style={styles.action}>
          <Icon name="delete-fill" color="onError" />
          <Text variant="meta" color="onError" isBold>
            {t('remove')}
          </Text>
        </Pressable>
      )}
    >
      {listing ? (
        <ListingRow listing={listing} origin={origin} />
      ) : (
        <UnavailableRow name={name} onRemove={removeRow} />
      )}
    </ReanimatedSwipeable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { backgroundColor: colors.background },
  action: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.error,
  },
}));
