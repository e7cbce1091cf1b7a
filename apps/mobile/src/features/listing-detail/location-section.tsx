import type { ListingDetail } from '@takeout/domain/listing/listing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListingMap } from '../../components/listing-map/listing-map';
import type { CurrentListingStatus } from '../../components/use-listing-status';
import { Icon, type IconName } from '../../ui/icon';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { useListingLinks } from './use-listing-links';

function ContactLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={22} color="secondaryText" />
      <Text selectable style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

interface LocationSectionProps {
  listing: ListingDetail;
  status: CurrentListingStatus;
}

export function LocationSection({ listing, status }: LocationSectionProps): ReactNode {
  const { t } = useTranslation('listing-detail');
  const { openDirections } = useListingLinks();
  const { position, currentStop } = status;
  const address = currentStop?.placeName ?? listing.address;
  if (position === null && address === null) return null;
  return (
    <Section title={t('location')}>
      <View style={styles.content}>
        {position && (
          <ListingMap
            listing={listing}
            position={position}
            onPress={() => openDirections(position)}
          />
        )}
        {address !== null && <ContactLine icon="location_on" text={address} />}
        {listing.phone !== null && <ContactLine icon="call" text={listing.phone} />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.xs },
  line: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
