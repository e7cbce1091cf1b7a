import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListingFallbackScreen } from '../../components/listing-fallback-screen';
import { ListingPhoto } from '../../components/listing-photo';
import type { RootScreenProps } from '../../services/navigation-types';
import { useListingDetail } from '../../state/listings/use-listing-detail';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/tokens';
import { PhotoCounter } from './photo-counter';
import { PhotoPager, type PhotoPagerHandle } from './photo-pager';
import { PinchZoom } from './pinch-zoom';

export function PhotoViewerScreen({
  route,
  navigation,
}: RootScreenProps<'PhotoViewer'>): ReactNode {
  const { t } = useTranslation(['listing-detail', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pagerRef = useRef<PhotoPagerHandle>(null);
  const [pageIndex, setPageIndex] = useState(route.params.index);
  const { listing, status, refresh } = useListingDetail(route.params.listingId);

  if (!listing) return <ListingFallbackScreen status={status} refresh={refresh} />;
  const photoCount = listing.photos.length;
  return (
    <Screen edges={[]} statusBarStyle="light" style={styles.screen}>
      <View style={[styles.close, { top: insets.top + SPACING.xs }]}>
        <IconButton
          icon="close"
          label={t('common:close')}
          variant="overlay"
          onPress={navigation.goBack}
        />
      </View>
      <PhotoPager
        ref={pagerRef}
        photos={listing.photos}
        pageIndex={pageIndex}
        onPageChange={setPageIndex}
        renderPhoto={(photo, index) => (
          <PinchZoom label={t('photos.label', { position: index + 1, photoCount })}>
            <ListingPhoto
              path={photo.url}
              blurhash={photo.blurhash}
              contentFit="contain"
              style={styles.photo}
            />
          </PinchZoom>
        )}
      />
      {photoCount > 1 && (
        <View style={[styles.paging, { bottom: insets.bottom + SPACING.lg }]}>
          <IconButton
            icon="chevron_left"
            label={t('photos.previous')}
            variant="overlay"
            isDisabled={pageIndex === 0}
            onPress={() => pagerRef.current?.showPage(pageIndex - 1)}
          />
          <PhotoCounter pageIndex={pageIndex} photoCount={photoCount} />
          <IconButton
            icon="chevron_right"
            label={t('photos.next')}
            variant="overlay"
            isDisabled={pageIndex === photoCount - 1}
            onPress={() => pagerRef.current?.showPage(pageIndex + 1)}
          />
        </View>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { backgroundColor: colors.photoBackdrop },
  photo: { flex: 1 },
  close: { position: 'absolute', right: SPACING.lg, zIndex: 1 },
  paging: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
  },
}));
