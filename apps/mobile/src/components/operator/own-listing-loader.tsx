import { useNavigation } from '@react-navigation/native';
import type { ListingDetail } from '@takeout/domain/listing/listing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { OwnListingsLoader } from './own-listings-loader';

interface OwnListingLoaderProps {
  listingId: string;
  /** The header of the screens that are shown in place of the listing. */
  title: string;
  children: (listing: ListingDetail) => ReactNode;
}

export function OwnListingLoader({ listingId, title, children }: OwnListingLoaderProps): ReactNode {
  const { t } = useTranslation('operator');
  const navigation = useNavigation();
  return (
    <OwnListingsLoader title={title}>
      {(listings) => {
        const listing = listings.find(({ id }) => id === listingId);
        if (listing) return children(listing);
        return (
          <Screen>
            <ScreenHeader title={title} />
            <EmptyState
              illustration="search"
              title={t('deleted.title')}
              action={{ label: t('deleted.action'), onPress: navigation.goBack }}
            />
          </Screen>
        );
      }}
    </OwnListingsLoader>
  );
}
