import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ESTIMATED_ROW_HEIGHT } from '../../components/listing-row/row-layout';
import type { FavouriteEntry } from '../../state/favourites/favourite-entry';
import { useReferencePosition } from '../../state/location/use-reference-point';
import { usePullToRefresh } from '../../ui/use-pull-to-refresh';
import { FavouriteRow } from './favourite-row';

interface FavouriteListProps {
  entries: FavouriteEntry[];
  onRefresh: () => Promise<void>;
}

export function FavouriteList({ entries, onRefresh }: FavouriteListProps): ReactNode {
  const listRef = useRef<LegendListRef>(null);
  useScrollToTop(listRef);
  const origin = useReferencePosition();
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <LegendList
      ref={listRef}
      testID="favourite-list"
      data={entries}
      extraData={origin}
      keyExtractor={({ listingId }) => listingId}
      renderItem={({ item: { listingId, name, listing } }) => (
        <FavouriteRow listingId={listingId} name={name} listing={listing} origin={origin} />
      )}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      // A recycled row would inherit the swipe offset of the removed one.
      recycleItems={false}
      refreshControl={refreshControl}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
