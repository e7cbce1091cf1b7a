import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingRowSkeleton } from '../../components/listing-row/listing-row-skeleton';
import { LoadFailure } from '../../components/load-failure';
import type { SyncResult } from '../../state/favourites/favourite-atoms';
import { useSession } from '../../state/session/use-session';
import { EmptyState } from '../../ui/empty-state';

interface FavouritesPlaceholderProps {
  syncResult: SyncResult;
  onRetry: () => Promise<void>;
}

/** Shown when the device holds no favourites. Only a successful sync proves that there are none. */
export function FavouritesPlaceholder({
  syncResult,
  onRetry,
}: FavouritesPlaceholderProps): ReactNode {
  const { t } = useTranslation('favourites');
  const navigation = useNavigation();
  const { user } = useSession();
  const retry = useMutation({ mutationFn: onRetry });

  if (!user) {
    return (
      <EmptyState
        illustration="heart"
        title={t('guestTitle')}
        message={t('guestMessage')}
        action={{ label: t('signIn'), onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  if (syncResult === 'unknown') return <ListingRowSkeleton rowCount={3} />;
  if (syncResult === 'failed') {
    return <LoadFailure onRetry={retry.mutate} isRetrying={retry.isPending} />;
  }
  return (
    <EmptyState
      illustration="heart"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{
        label: t('findNearby'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Nearby' }),
      }}
    />
  );
}
