import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPlaceLabel } from '../../components/place-search/place-label';
import { useLocale } from '../../i18n/use-locale';
import { useReferencePoint } from '../../state/location/use-reference-point';
import { Icon } from '../../ui/icon';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme/create-styles';
import { FLOATING_SHADOW, RADII, SPACING } from '../../ui/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';

/** Names the chosen place, and opens place search. */
export function MapSearchBox(): ReactNode {
  const { t } = useTranslation(['map', 'place-search']);
  const styles = useStyles();
  const navigation = useNavigation();
  const locale = useLocale();
  const referencePoint = useReferencePoint();
  const name =
    referencePoint.kind === 'place' ? getPlaceLabel(referencePoint.place, locale).name : null;
  return (
    <Pressable
      aria-label={name ? t('searchBoxWithPlace', { name }) : t('place-search:title')}
      onPress={() => navigation.navigate('PlaceSearch')}
      style={styles.box}
    >
      <Icon name="search" color="secondaryText" />
      <Text
        color={name ? 'text' : 'secondaryText'}
        isBold={name !== null}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {name ?? t('place-search:placeholder')}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    ...FLOATING_SHADOW,
  },
  text: { flex: 1 },
}));
