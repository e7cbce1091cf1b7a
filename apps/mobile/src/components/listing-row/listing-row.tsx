import { useNavigation } from '@react-navigation/native';
import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { getCategoryLabel } from '@takeout/domain/labels/category-labels';
import { memo, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/tokens';
import { useIsNarrow } from '../../ui/use-is-narrow';
import { FavouriteButton } from '../favourite-button';
import { EcoBoxBadge, ListingTypeBadge } from '../listing-badges';
import { ListingThumbnail } from '../listing-thumbnail';
import { StatusLine } from '../status-line';
import { useListingStatus } from '../use-listing-status';
import { RowDistance } from './row-distance';
import { ROW_STYLE, useThumbnailSize } from './row-layout';
import { RowSummary, type RowListing } from './row-summary';

interface ListingRowProps {
  listing: RowListing;
  /** The point that the distance is measured from. Null hides the distance. */
  origin: Coordinates | null;
  /** "card" omits the divider, for use inside a card. */
  variant?: 'row' | 'card';
}

export const ListingRow = memo(function ListingRow({
  listing,
  origin,
  variant = 'row',
}: ListingRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const locale = useLocale();
  const isNarrow = useIsNarrow();
  const thumbnailSize = useThumbnailSize();
  const status = useListingStatus(listing, origin);
  const distance = status.distanceMeters !== null && (
    <RowDistance distanceMeters={status.distanceMeters} isInline={isNarrow} />
  );

  function openDetail(): void {
    // The search field stays mounted, so its keyboard would otherwise cover the detail.
    Keyboard.dismiss();
    navigation.navigate('ListingDetail', { listingId: listing.id });
  }

  return (
    <View testID="listing-row">
      <Pressable
        accessibilityHint={getCategoryLabel(listing.category ?? 'other', locale)}
        onPress={openDetail}
        style={styles.row}
      >
        <ListingThumbnail
          listing={listing}
          size={thumbnailSize}
          isDimmed={status.isClosed}
          hasCategoryBadge
        />
        <View style={styles.body}>
          <Text variant="name" numberOfLines={2} style={styles.name}>
            {listing.name}
          </Text>
          <View style={!isNarrow && styles.columns}>
            <View style={!isNarrow && styles.body}>
              <StatusLine label={status.label} />
              <RowSummary listing={listing} status={status} />
            </View>
            {distance}
          </View>
          <View style={styles.badges}>
            <ListingTypeBadge type={listing.type} />
            {listing.ecoBox && <EcoBoxBadge />}
          </View>
        </View>
      </Pressable>
      {/* A sibling of the row's button, because screen readers cannot reach a nested one. */}
      <View style={styles.favourite}>
        <FavouriteButton listing={listing} />
      </View>
      {variant === 'row' && (
        <View style={[styles.divider, { marginLeft: SPACING.lg + thumbnailSize + SPACING.md }]} />
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: ROW_STYLE,
  body: { flex: 1 },
  name: { marginRight: SPACING.xxl },
  columns: { flexDirection: 'row', gap: SPACING.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: 5 },
  favourite: { position: 'absolute', top: 0, right: SPACING.xs },
  divider: { height: 1, marginRight: SPACING.lg, backgroundColor: colors.divider },
}));
