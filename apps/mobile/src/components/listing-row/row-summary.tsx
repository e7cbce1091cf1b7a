import type { ListingSummary, MenuItemPreview } from '@takeout/domain/listing/listing';
import { formatPrice } from '@takeout/domain/listing/menu-item';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import type { CurrentListingStatus } from '../use-listing-status';

export type RowListing = ListingSummary & { matchedMenuItem?: MenuItemPreview | null };

/** A long name is truncated, and the price never is. */
function DishLine({ item, isMatch }: { item: MenuItemPreview; isMatch: boolean }): ReactNode {
  const color = isMatch ? 'text' : 'secondaryText';
  return (
    <View style={styles.dish}>
      <Text variant="meta" color={color} isBold={isMatch} numberOfLines={1} style={styles.dishName}>
        {item.name}
      </Text>
      <Text variant="meta" color={color}>
        {formatPrice(item.priceYen)}
      </Text>
    </View>
  );
}

interface RowSummaryProps {
  listing: RowListing;
  status: CurrentListingStatus;
}

/** The dish that matched a search, then a shop's first menu item or a truck's stop. */
export function RowSummary({ listing, status }: RowSummaryProps): ReactNode {
  const { t } = useTranslation('listing');
  const isTruck = listing.type === 'truck';
  const dish = listing.matchedMenuItem ?? (isTruck ? null : listing.firstMenuItem);
  const stopText = status.currentStop
    ? t('atStop', { placeName: status.currentStop.placeName })
    : status.label.fullDetail;
  return (
    <>
      {dish && <DishLine item={dish} isMatch={dish === listing.matchedMenuItem} />}
      {isTruck && stopText !== null && (
        <Text variant="meta" color="secondaryText" numberOfLines={2}>
          {stopText}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dish: { flexDirection: 'row', gap: SPACING.xs },
  dishName: { flexShrink: 1 },
});
