import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { ListingSummary } from '@takeout/domain/listing/listing';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';

interface ListingLinks {
  openDirections: (destination: Coordinates) => void;
  callPhone: (phone: string) => void;
  shareListing: (listing: Pick<ListingSummary, 'id' | 'name'>) => void;
}

/** The actions that continue in another app. */
export function useListingLinks(): ListingLinks {
  const { t } = useTranslation('listing-detail');
  const { apiUrl, linking, share, toast } = useServices();

  function showFailure(): void {
    toast.show(t('openFailed'), 'error');
  }

  return {
    openDirections: ({ lat, lng }) => linking.openDirections({ lat, lng }).catch(showFailure),
    callPhone: (phone) => linking.openUrl(`tel:${phone}`).catch(showFailure),
    shareListing: ({ id, name }) =>
      share.share({ title: name, url: `${apiUrl}/l/${id}` }).catch(showFailure),
  };
}
