import type { ListingSummary } from '@takeout/domain/listing/listing';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/icon';
import { getCategoryTheme } from '../ui/theme/category-theme';
import { createStyles } from '../ui/theme/create-styles';
import { useTheme } from '../ui/theme/theme-provider';
import { RADII } from '../ui/theme/tokens';
import { ListingPhoto } from './listing-photo';

interface ListingThumbnailProps {
  listing: Pick<ListingSummary, 'category' | 'coverPhoto'>;
  size: number;
  isDimmed?: boolean;
  /** Adds the category's glyph to the corner of a photo. */
  hasCategoryBadge?: boolean;
}

/** The cover photo, or the category's glyph on its tint when there is none. */
export function ListingThumbnail({
  listing: { category, coverPhoto },
  size,
  isDimmed = false,
  hasCategoryBadge = false,
}: ListingThumbnailProps): ReactNode {
  const styles = useStyles();
  const { icon, solid, glyph, tint } = getCategoryTheme(category, useTheme());
  const shape = { width: size, height: size, borderRadius: Math.min(RADII.card, size / 4.5) };
  return (
    <View aria-hidden style={shape}>
      <View style={[styles.picture, shape, { backgroundColor: tint }, isDimmed && styles.dimmed]}>
        {coverPhoto ? (
          <ListingPhoto
            path={coverPhoto.thumbnailUrl}
            blurhash={coverPhoto.blurhash}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name={icon} size={size / 2} tint={glyph} />
        )}
      </View>
      {coverPhoto && hasCategoryBadge && (
        <View style={[styles.badge, { backgroundColor: solid }]}>
          <Icon name={icon} size={15} color="onScrim" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picture: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  dimmed: { opacity: 0.5 },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 4.5,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.background,
  },
}));
