import type { Locale } from '@takeout/domain/account/user';
import type { ListingDetail } from '@takeout/domain/listing/listing';

/** What every part of the listing page is rendered from. */
export interface ListingView {
  listing: ListingDetail;
  now: Date;
  locale: Locale;
}
