import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { ROW_STYLE, useThumbnailSize } from './row-layout';

export function ListingRowSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const thumbnailSize = useThumbnailSize();
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={ROW_STYLE}>
          <Skeleton width={thumbnailSize} height={thumbnailSize} radius={RADII.card} />
          <View style={styles.lines}>
            <Skeleton width="62%" height={18} />
            <Skeleton width="44%" height={12} />
            <Skeleton width="54%" height={12} />
            <Skeleton width={56} height={18} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 9, paddingTop: SPACING.xs },
});
