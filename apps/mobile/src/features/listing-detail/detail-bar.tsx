import { useNavigation } from '@react-navigation/native';
import { isPubliclyVisible, type ListingDetail } from '@takeout/domain/listing/listing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FavouriteButton } from '../../components/favourite-button';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';
import { useListingLinks } from './use-listing-links';

export const DETAIL_BAR_HEIGHT = 56;

const FADE_TRANSITION = { transitionProperty: 'opacity', transitionDuration: 150 } as const;

interface DetailBarProps {
  listing: ListingDetail;
  /** True once the hero has scrolled away. */
  isOpaque: boolean;
  /** True once the name in the content has scrolled away. */
  hasTitle: boolean;
}

export function DetailBar({ listing, isOpaque, hasTitle }: DetailBarProps): ReactNode {
  const { t } = useTranslation(['listing-detail', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { shareListing } = useListingLinks();
  const variant = isOpaque ? 'plain' : 'surface';
  return (
    <View style={[styles.bar, { paddingTop: insets.top, height: insets.top + DETAIL_BAR_HEIGHT }]}>
      <Animated.View
        style={[
          styles.background,
          FADE_TRANSITION,
          { opacity: isOpaque ? 1 : 0, pointerEvents: isOpaque ? 'auto' : 'none' },
        ]}
      />
      <IconButton
        icon="arrow_back"
        label={t('common:back')}
        variant={variant}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {hasTitle && (
          <Text variant="name" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {listing.name}
          </Text>
        )}
      </View>
      {isPubliclyVisible(listing) && (
        <>
          <IconButton
            icon="ios_share"
            label={t('share')}
            variant={variant}
            onPress={() => shareListing(listing)}
          />
          <FavouriteButton listing={listing} variant={variant} />
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  title: { flex: 1, pointerEvents: 'none' },
}));
