import type { Listing } from '@takeout/domain/listing/listing';
import { toAddressKey, toNameKey } from '@takeout/domain/places/place-key';
import { splitAddress } from './gazetteer/area-prefixes';

export interface ListingKeys {
  nameKey: string;
  /** Omits the prefecture and municipality, which a query may or may not name. */
  addressKey: string | null;
}

/** The columns by which `/places/suggest` and `/places/search` find a listing. */
export function getListingKeys({ name, address }: Pick<Listing, 'name' | 'address'>): ListingKeys {
  return {
    nameKey: toNameKey(name),
    addressKey: address === null ? null : toAddressKey(splitAddress(address).rest),
  };
}
