import type { ListingDetail } from '@takeout/domain/listing/listing';
import { useState, type ReactNode } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../ui/screen';
import { createStyles } from '../../ui/theme/create-styles';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { DETAIL_BAR_HEIGHT, DetailBar } from './detail-bar';
import { DetailHero, getHeroHeight } from './detail-hero';

/** From the top of the content to the baseline of the name. */
const NAME_OFFSET = 48;

interface DetailLayoutProps {
  listing: ListingDetail;
  children: ReactNode;
}

/** Scrolls the hero and `children` under a bar that turns opaque and takes over the name. */
export function DetailLayout({ listing, children }: DetailLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const [isNameHidden, setIsNameHidden] = useState(false);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const contentTop = getHeroHeight(listing) - RADII.sheet - nativeEvent.contentOffset.y;
    setIsHeroHidden(contentTop <= DETAIL_BAR_HEIGHT);
    setIsNameHidden(contentTop + NAME_OFFSET <= DETAIL_BAR_HEIGHT);
  }

  const isOverPhoto = listing.photos.length > 0 && !isHeroHidden;
  return (
    <Screen edges={[]} statusBarStyle={isOverPhoto ? 'light' : undefined}>
      <DetailBar listing={listing} isOpaque={isHeroHidden} hasTitle={isNameHidden} />
      <ScrollView testID="detail-scroll" scrollEventThrottle={16} onScroll={handleScroll}>
        <DetailHero listing={listing} />
        <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: {
    marginTop: -RADII.sheet,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
}));
