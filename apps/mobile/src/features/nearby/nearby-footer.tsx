import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWidenAction } from '../../components/filters/use-widen-action';
import { ListingRowSkeleton } from '../../components/listing-row/listing-row-skeleton';
import { LoadFailure } from '../../components/load-failure';
import { filtersAtom } from '../../state/filters';
import type { NearbyListings } from '../../state/listings/use-nearby-listings';
import { Button } from '../../ui/button';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { NoResults } from './no-results';

function EndOfList(): ReactNode {
  const { t } = useTranslation('nearby');
  const { radiusKm } = useAtomValue(filtersAtom);
  const widenAction = useWidenAction();
  return (
    <View style={styles.endOfList}>
      <Text variant="meta" color="secondaryText" align="center">
        {t('endOfList', { radiusKm })}
      </Text>
      <Button variant="text" {...widenAction} />
    </View>
  );
}

interface NearbyFooterProps {
  results: NearbyListings;
  searchText: string;
}

/** Whatever follows the rows, which is the whole content when there are none. */
export function NearbyFooter({ results, searchText }: NearbyFooterProps): ReactNode {
  const { t } = useTranslation('nearby');
  if (results.status === 'loading') return <ListingRowSkeleton />;
  if (results.status === 'error') return <LoadFailure isInline onRetry={results.refresh} />;
  if (results.isLoadingMore) return <Spinner />;
  if (!results.hasMore) {
    return results.listings.length === 0 ? <NoResults searchText={searchText} /> : <EndOfList />;
  }
  // Reaching the end during a refresh loads nothing, so the next page also has a button.
  return results.hasRefreshFailed ? null : (
    <Button variant="text" label={t('showMore')} onPress={results.loadMore} />
  );
}

const styles = StyleSheet.create({
  endOfList: { alignItems: 'center', padding: SPACING.lg, paddingTop: SPACING.xl },
});
