import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ListingDetailResult } from '../state/listings/use-listing-detail';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { ScreenHeader } from '../ui/screen-header';
import { Skeleton, SkeletonGroup } from '../ui/skeleton';
import { RADII, SPACING } from '../ui/theme/tokens';
import { LoadFailure } from './load-failure';

/** Replaces a screen about one listing while that listing is loading, failed or is unavailable. */
export function ListingFallbackScreen({
  status,
  refresh,
}: Pick<ListingDetailResult, 'status' | 'refresh'>): ReactNode {
  const { t } = useTranslation('listing');
  const navigation = useNavigation();

  function openNearby(): void {
    navigation.navigate('Tabs', { screen: 'Nearby' }, { pop: true });
  }

  return (
    <Screen edges={['top', 'bottom']}>
      <ScreenHeader />
      {status === 'loading' && (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton height={168} radius={RADII.card} />
          <Skeleton width="60%" height={28} />
          <Skeleton width="75%" height={14} />
          <Skeleton width="45%" height={14} />
          <Skeleton height={52} radius={RADII.button} />
        </SkeletonGroup>
      )}
      {status === 'error' && <LoadFailure onRetry={refresh} />}
      {status === 'unavailable' && (
        <EmptyState
          illustration="shop"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ label: t('unavailable.action'), onPress: openNearby }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
});
