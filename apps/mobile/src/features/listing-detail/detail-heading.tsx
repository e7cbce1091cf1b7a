import { formatDistance, getWalkingMinutes } from '@takeout/domain/geo/distance';
import { getCategoryLabel } from '@takeout/domain/labels/category-labels';
import type { ListingDetail } from '@takeout/domain/listing/listing';
import { countCodePoints } from '@takeout/domain/text/text-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListingTypeBadge } from '../../components/listing-badges';
import { StatusLine } from '../../components/status-line';
import type { CurrentListingStatus } from '../../components/use-listing-status';
import { useLocale } from '../../i18n/use-locale';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { getCategoryTheme } from '../../ui/theme/category-theme';
import { useTheme } from '../../ui/theme/theme-provider';
import { SPACING } from '../../ui/theme/tokens';
import { useIsNarrow } from '../../ui/use-is-narrow';

const MAX_LARGE_NAME_LENGTH = 24;

interface DetailHeadingProps {
  listing: ListingDetail;
  status: CurrentListingStatus;
}

export function DetailHeading({ listing, status }: DetailHeadingProps): ReactNode {
  const { t } = useTranslation('listing');
  const locale = useLocale();
  const isNarrow = useIsNarrow();
  const isNameLong = countCodePoints(listing.name) > MAX_LARGE_NAME_LENGTH;
  const { icon, glyph } = getCategoryTheme(listing.category, useTheme());
  const { label, distanceMeters, currentStop } = status;
  const minuteCount = distanceMeters === null ? null : getWalkingMinutes(distanceMeters);
  const metadata = [
    listing.category && getCategoryLabel(listing.category, locale),
    distanceMeters !== null && formatDistance(distanceMeters),
    minuteCount !== null && t('walk', { minuteCount }),
  ].filter(Boolean);
  return (
    <View style={styles.heading}>
      <Text variant={isNarrow || isNameLong ? 'heading' : 'title'} selectable>
        {listing.name}
      </Text>
      <View style={styles.metadata}>
        {metadata.length > 0 && (
          <View style={styles.category}>
            <Icon name={icon} size={18} tint={glyph} />
            <Text variant="meta" color="secondaryText" style={styles.metadataText}>
              {metadata.join(' · ')}
            </Text>
          </View>
        )}
        <ListingTypeBadge type={listing.type} />
      </View>
      <StatusLine label={{ ...label, detail: label.fullDetail }} />
      {currentStop && (
        <Text variant="meta" color="secondaryText">
          {t('atStop', { placeName: currentStop.placeName })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  category: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  metadataText: { flexShrink: 1 },
});
