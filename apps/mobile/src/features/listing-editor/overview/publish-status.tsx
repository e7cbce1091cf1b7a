import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListingStatusBadge } from '../../../components/operator/listing-status-badge';
import { usePublishProgress } from '../../../components/operator/use-publish-progress';
import { Banner } from '../../../ui/banner';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme/tokens';
import { useEditedListing } from '../edited-listing';
import { useOpenPage } from '../../../state/use-open-page';

export function PublishStatus(): ReactNode {
  const { t } = useTranslation(['listing-editor', 'operator']);
  const listing = useEditedListing();
  const publishProgress = usePublishProgress(listing);
  const openPage = useOpenPage();
  if (listing.isSuspended) {
    return (
      <Banner
        tone="error"
        message={t('operator:suspended')}
        action={{ label: t('operator:contactSupport'), onPress: () => openPage('/support') }}
      />
    );
  }
  return (
    <View style={styles.row}>
      <ListingStatusBadge listing={listing} />
      <Text variant="meta" color="secondaryText">
        {listing.status === 'draft' ? publishProgress : t(`overview.visibility.${listing.status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
