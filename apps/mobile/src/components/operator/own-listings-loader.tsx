import { useNavigation } from '@react-navigation/native';
import type { ListingDetail } from '@takeout/domain/listing/listing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOwnListings } from '../../state/operator/use-own-listings';
import { useSession } from '../../state/session/use-session';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { LoadFailure } from '../load-failure';

interface OwnListingsLoaderProps {
  /** The header of the signed-out, loading and error screens. */
  title: string;
  children: (listings: ListingDetail[]) => ReactNode;
}

export function OwnListingsLoader({ title, children }: OwnListingsLoaderProps): ReactNode {
  const { t } = useTranslation('operator');
  const navigation = useNavigation();
  const { user } = useSession();
  const { data: listings, isError, isFetching, refetch } = useOwnListings();
  const hasFailed = isError && !isFetching;

  if (user && listings) return children(listings);
  return (
    <Screen>
      <ScreenHeader title={title} />
      {!user && (
        <EmptyState
          illustration="lock"
          title={t('signedOut.title')}
          message={t('signedOut.message')}
          action={{ label: t('signedOut.action'), onPress: () => navigation.navigate('SignIn') }}
        />
      )}
      {user && hasFailed && <LoadFailure onRetry={() => void refetch()} />}
      {user && !hasFailed && (
        <SkeletonGroup style={styles.skeletons}>
          {[160, 72, 72].map((height, index) => (
            <Skeleton key={index} height={height} radius={RADII.card} />
          ))}
        </SkeletonGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
});
