import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPlaceLabel } from '../../components/place-search/place-label';
import { useLocale } from '../../i18n/use-locale';
import { useReferencePoint } from '../../state/location/use-reference-point';
import { Icon } from '../../ui/icon';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';
import { useIsNarrow } from '../../ui/use-is-narrow';

/** Names the reference point, and opens place search. */
export function NearbyHeader({ trailing }: { trailing?: ReactNode }): ReactNode {
  const { t } = useTranslation('nearby');
  const navigation = useNavigation();
  const locale = useLocale();
  const isNarrow = useIsNarrow();
  const referencePoint = useReferencePoint();
  const name =
    referencePoint.kind === 'place'
      ? getPlaceLabel(referencePoint.place, locale).name
      : t(`referencePoint.${referencePoint.kind}`);
  return (
    <View style={styles.header}>
      <Pressable
        accessibilityHint={t('referencePoint.hint')}
        onPress={() => navigation.navigate('PlaceSearch')}
        style={styles.referencePoint}
      >
        <Text
          variant="meta"
          color="secondaryText"
          isBold
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t('heading')}
        </Text>
        <View style={styles.nameRow}>
          <Text
            variant={isNarrow ? 'heading' : 'title'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.name}
          >
            {name}
          </Text>
          <Icon name="keyboard_arrow_down" size={28} color="accent" />
        </View>
      </Pressable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  referencePoint: { flexShrink: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center' },
  name: { flexShrink: 1 },
});
