import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useScrollToTop } from '@react-navigation/native';
import type { NearbyListing } from '@takeout/domain/nearby/nearby-query';
import { useAtomValue } from 'jotai';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CategoryTiles } from '../../components/filters/category-tiles';
import { FilterChips } from '../../components/filters/filter-chips';
import { ListingRow } from '../../components/listing-row/listing-row';

import { ESTIMATED_ROW_HEIGHT } from '../../components/listing-row/row-layout';
import { OfflineBanner } from '../../components/offline-banner';
import { filtersAtom } from '../../state/filters';
import { useNearbyListings } from '../../state/listings/use-nearby-listings';
import { useLocationActions } from '../../state/location/use-location-actions';
import { useReferencePoint, useReferencePosition } from '../../state/location/use-reference-point';
import { useTheme } from '../../ui/theme/theme-provider';
import { usePullToRefresh } from '../../ui/use-pull-to-refresh';
import { NearbyFooter } from './nearby-footer';

/** The chips are the list's first item, so that they stick while the tiles above scroll away. */
const FILTER_CHIPS_ITEM = 'filter-chips';
const STICKY_INDICES = [0];

/**
 * Fits the chips at the largest font scale. The list mounts with this item alone and sizes its
 * container pool from it, so a stated height also leaves enough containers for the rows.
 */
const FILTER_CHIPS_HEIGHT = 60;

type ListItem = NearbyListing | typeof FILTER_CHIPS_ITEM;

/** A component of its own, because the list does not call `renderItem` again for a new theme. */
function StickyFilterChips(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.chips, { backgroundColor: colors.background }]}>
      <FilterChips />
    </View>
  );
}

export function NearbyList({ searchText }: { searchText: string }): ReactNode {
  const listRef = useRef<LegendListRef>(null);
  useScrollToTop(listRef);
  const filters = useAtomValue(filtersAtom);
  const referencePoint = useReferencePoint();
  const origin = useReferencePosition();
  const results = useNearbyListings(origin, searchText);
  const { requestLocation } = useLocationActions();
  const refreshControl = usePullToRefresh(() => {
    // The position otherwise changes only after 200 m, which is minutes of walking.
    if (referencePoint.kind === 'device') void requestLocation();
    return results.refresh();
  });
  const items = useMemo<ListItem[]>(
    () => [FILTER_CHIPS_ITEM, ...results.listings],
    [results.listings],
  );

  // A new search starts at the nearest row. Walking does not move the list.
  const chosenPlace = referencePoint.kind === 'place' ? referencePoint.place : null;
  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters, searchText, chosenPlace]);

  return (
    <>
      {results.listings.length > 0 && (
        <OfflineBanner hasRefreshFailed={results.hasRefreshFailed} onRetry={results.refresh} />
      )}
      <LegendList
        ref={listRef}
        testID="nearby-list"
        data={items}
        extraData={origin}
        renderItem={({ item }) =>
          item === FILTER_CHIPS_ITEM ? (
            <StickyFilterChips />
          ) : (
            <ListingRow listing={item} origin={origin} />
          )
        }
        keyExtractor={(item) => (item === FILTER_CHIPS_ITEM ? item : item.id)}
        getItemType={(item) => (item === FILTER_CHIPS_ITEM ? item : 'listing')}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        getFixedItemSize={(item) => (item === FILTER_CHIPS_ITEM ? FILTER_CHIPS_HEIGHT : undefined)}
        recycleItems={false}
        stickyHeaderIndices={STICKY_INDICES}
        ListHeaderComponent={CategoryTiles}
        ListFooterComponent={<NearbyFooter results={results} searchText={searchText} />}
        refreshControl={refreshControl}
        onEndReached={results.loadMore}
        onEndReachedThreshold={2}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  chips: { height: FILTER_CHIPS_HEIGHT, justifyContent: 'center' },
});
