import { isPubliclyVisible, type ListingDetail } from '@takeout/domain/listing/listing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListingStatus } from '../../components/use-listing-status';
import { useReferencePosition } from '../../state/location/use-reference-point';
import { useSession } from '../../state/session/use-session';
import { Banner } from '../../ui/banner';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { DetailActions } from './detail-actions';
import { DetailHeading } from './detail-heading';
import { EcoBoxPanel } from './eco-box-panel';
import { HoursSection } from './hours-section';
import { LocationSection } from './location-section';
import { MenuSection } from './menu-section';
import { ModerationLinks } from './moderation-links';
import { ScheduleSection } from './schedule-section';

export function DetailContent({ listing }: { listing: ListingDetail }): ReactNode {
  const { t } = useTranslation('listing-detail');
  const { user } = useSession();
  const origin = useReferencePosition();
  const status = useListingStatus(listing, origin);
  return (
    <View style={styles.sections}>
      <View style={styles.overview}>
        {!isPubliclyVisible(listing) && (
          <Banner tone="warning" icon="visibility_off" message={t('preview')} />
        )}
        <DetailHeading listing={listing} status={status} />
        <DetailActions position={status.position} phone={listing.phone} />
        {listing.ecoBox && <EcoBoxPanel listing={listing} />}
        {listing.description !== '' && (
          <Text selectable style={styles.description}>
            {listing.description}
          </Text>
        )}
      </View>
      {listing.type === 'truck' && (
        <ScheduleSection stops={listing.stops} status={status} origin={origin} />
      )}
      <MenuSection menu={listing.menu} />
      {listing.type === 'shop' && <HoursSection shop={listing} />}
      <LocationSection listing={listing} status={status} />
      {listing.ownerId !== user?.id && <ModerationLinks listing={listing} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.xl, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  overview: { gap: SPACING.lg },
  description: { lineHeight: 25 },
});
