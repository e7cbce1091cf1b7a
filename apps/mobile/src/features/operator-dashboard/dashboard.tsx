import { useNavigation } from '@react-navigation/native';
import { isPubliclyVisible, type ListingDetail } from '@takeout/domain/listing/listing';
import { MAX_LISTINGS_PER_ACCOUNT } from '@takeout/domain/listing/listing-input';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/offline-banner';
import { useOwnListings } from '../../state/operator/use-own-listings';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Section } from '../../ui/section';
import { usePullToRefresh } from '../../ui/use-pull-to-refresh';
import { OwnListingRow } from './own-listing-row';
import { TodayCard } from './today-card';

export function Dashboard({ listings }: { listings: ListingDetail[] }): ReactNode {
  const { t } = useTranslation('operator-dashboard');
  const navigation = useNavigation();
  const { isError, refetch } = useOwnListings();
  const refreshControl = usePullToRefresh(refetch);

  const footer =
    listings.length < MAX_LISTINGS_PER_ACCOUNT ? (
      <Button
        icon="add"
        label={t('newListing')}
        onPress={() => navigation.navigate('ListingEditor')}
      />
    ) : (
      <Banner message={t('limitReached', { limit: MAX_LISTINGS_PER_ACCOUNT })} />
    );

  return (
    <ScrollScreen
      header={
        <>
          <ScreenHeader title={t('title')} />
          <OfflineBanner hasRefreshFailed={isError} onRetry={refetch} />
        </>
      }
      footer={footer}
      refreshControl={refreshControl}
    >
      {listings.filter(isPubliclyVisible).map((listing) => (
        <TodayCard key={listing.id} listing={listing} />
      ))}
      {listings.length === 0 ? (
        <EmptyState
          illustration="shop"
          title={t('empty.title')}
          message={t('empty.message')}
          isInline
        />
      ) : (
        <Section title={t('listings')}>
          {listings.map((listing) => (
            <OwnListingRow key={listing.id} listing={listing} />
          ))}
        </Section>
      )}
    </ScrollScreen>
  );
}
