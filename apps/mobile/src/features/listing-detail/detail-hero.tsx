import { useNavigation } from '@react-navigation/native';
import type { ListingDetail } from '@takeout/domain/listing/listing';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { ListingPhoto } from '../../components/listing-photo';
import { Icon } from '../../ui/icon';
import { getCategoryTheme } from '../../ui/theme/category-theme';
import { useTheme } from '../../ui/theme/theme-provider';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { PhotoCounter } from './photo-counter';
import { PhotoPager } from './photo-pager';

/** The height below the status bar. */
export function getHeroHeight(listing: Pick<ListingDetail, 'photos'>): number {
  return listing.photos.length > 0 ? 240 : 160;
}

/** Keeps the white status bar readable over a bright photo. */
function StatusBarShade({ height }: { height: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.shade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="status-bar-shade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.photoBackdrop} stopOpacity={0.55} />
            <Stop offset="1" stopColor={colors.photoBackdrop} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#status-bar-shade)" />
      </Svg>
    </View>
  );
}

export function DetailHero({ listing }: { listing: ListingDetail }): ReactNode {
  const { t } = useTranslation('listing-detail');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { icon, glyph, tint } = getCategoryTheme(listing.category, useTheme());
  const [pageIndex, setPageIndex] = useState(0);
  const photoCount = listing.photos.length;
  const frame = { height: insets.top + getHeroHeight(listing), backgroundColor: tint };

  if (photoCount === 0) {
    return (
      <View style={[frame, styles.band, { paddingTop: insets.top }]}>
        <Icon name={icon} size={80} tint={glyph} />
      </View>
    );
  }

  return (
    <View style={frame}>
      <PhotoPager
        photos={listing.photos}
        pageIndex={pageIndex}
        onPageChange={setPageIndex}
        renderPhoto={(photo, index) => (
          <Pressable
            role="button"
            aria-label={t('photos.label', { position: index + 1, photoCount })}
            onPress={() => navigation.navigate('PhotoViewer', { listingId: listing.id, index })}
            style={styles.photo}
          >
            <ListingPhoto path={photo.url} blurhash={photo.blurhash} style={styles.photo} />
          </Pressable>
        )}
      />
      <StatusBarShade height={insets.top * 2} />
      {photoCount > 1 && (
        <View aria-hidden style={styles.counter}>
          <PhotoCounter pageIndex={pageIndex} photoCount={photoCount} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { alignItems: 'center', justifyContent: 'center', paddingBottom: RADII.sheet },
  photo: { flex: 1 },
  shade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  counter: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: RADII.sheet + SPACING.md,
    pointerEvents: 'none',
  },
});
