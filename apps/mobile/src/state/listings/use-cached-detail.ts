import type { ListingDetail } from '@takeout/domain/listing/listing';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { favouritesAtom } from '../favourites/favourite-atoms';
import { databaseAtom } from '../storage/database-atom';
import { readCachedDetail } from './detail-cache';

/** The newer of a favourite's own copy and the copy in the cache of opened listings. */
export function useCachedDetail(listingId: string): ListingDetail | undefined {
  const database = useAtomValue(databaseAtom);
  const { data: opened } = useQuery({
    queryKey: ['cached-listing', listingId],
    queryFn: database ? () => readCachedDetail(database, listingId) : skipToken,
    gcTime: 0,
  });
  const favourite = useAtomValue(favouritesAtom).find(
    (entry) => entry.listingId === listingId,
  )?.listing;

  if (!favourite || !('menu' in favourite)) return opened ?? undefined;
  return opened && opened.updatedAt > favourite.updatedAt ? opened : favourite;
}
