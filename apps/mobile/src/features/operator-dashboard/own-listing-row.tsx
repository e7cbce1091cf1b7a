import { useNavigation } from '@react-navigation/native';
import { getListingTypeLabel } from '@takeout/domain/labels/category-labels';
import type { ListingDetail } from '@takeout/domain/listing/listing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListingThumbnail } from '../../components/listing-thumbnail';
import { ListingStatusBadge } from '../../components/operator/listing-status-badge';
import { usePublishProgress } from '../../components/operator/use-publish-progress';
import { useLocale } from '../../i18n/use-locale';
import { Divider } from '../../ui/divider';
import { ListItem } from '../../ui/list-item';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { useIsNarrow } from '../../ui/use-is-narrow';

export function OwnListingRow({ listing }: { listing: ListingDetail }): ReactNode {
  const { t } = useTranslation('operator-dashboard');
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const publishProgress = usePublishProgress(listing);
  const type = getListingTypeLabel(listing.type, useLocale());
  const contents = `${type} · ${t('menuItemCount', { count: listing.menu.length })}`;
  const summary = listing.status === 'draft' ? publishProgress : contents;
  const badge = <ListingStatusBadge listing={listing} />;
  return (
    <>
      <ListItem
        title={listing.name}
        subtitle={
          <View style={styles.subtitle}>
            <Text variant="meta" color="secondaryText">
              {listing.isSuspended ? t('suspendedSummary') : summary}
            </Text>
            {isNarrow && badge}
          </View>
        }
        leading={<ListingThumbnail listing={listing} size={56} />}
        trailing={!isNarrow && badge}
        onPress={() => navigation.navigate('ListingEditor', { listingId: listing.id })}
      />
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  subtitle: { alignItems: 'flex-start', gap: SPACING.xs },
});
