import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { ListingFallbackScreen } from '../../components/listing-fallback-screen';
import { OfflineBanner } from '../../components/offline-banner';
import type { RootScreenProps } from '../../services/navigation-types';
import { blockedOwnerIdsAtom } from '../../state/blocked-operators';
import { useListingDetail } from '../../state/listings/use-listing-detail';
import { BlockedListingScreen } from './blocked-listing-screen';
import { DetailContent } from './detail-content';
import { DetailLayout } from './detail-layout';

export function ListingDetailScreen({ route }: RootScreenProps<'ListingDetail'>): ReactNode {
  const { listing, status, hasRefreshFailed, refresh } = useListingDetail(route.params.listingId);
  const blockedOwnerIds = useAtomValue(blockedOwnerIdsAtom);

  if (!listing) return <ListingFallbackScreen status={status} refresh={refresh} />;
  if (blockedOwnerIds.has(listing.ownerId))
    return <BlockedListingScreen ownerId={listing.ownerId} />;
  return (
    <DetailLayout key={listing.id} listing={listing}>
      <OfflineBanner hasRefreshFailed={hasRefreshFailed} onRetry={refresh} />
      <DetailContent listing={listing} />
    </DetailLayout>
  );
}
