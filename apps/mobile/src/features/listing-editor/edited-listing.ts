import type { ListingDetail } from '@takeout/domain/listing/listing';
import { createContext, useContext } from 'react';

export const EditedListingContext = createContext<ListingDetail | null>(null);

/** The listing as it was last saved. */
export function useEditedListing(): ListingDetail {
  const listing = useContext(EditedListingContext);
  if (!listing) throw new Error('useEditedListing must be called inside EditedListingContext');
  return listing;
}
