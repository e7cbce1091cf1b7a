import { getCategoryLabel } from '@takeout/domain/labels/category-labels';
import type { Category } from '@takeout/domain/listing/category';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../i18n/use-locale';
import { Icon } from '../ui/icon';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { getCategoryTheme } from '../ui/theme/category-theme';
import { createStyles } from '../ui/theme/create-styles';
import { useTheme } from '../ui/theme/theme-provider';
import { RADII, SPACING } from '../ui/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../ui/theme/typography';

interface CategoryTileProps {
  category: Category;
  isSelected: boolean;
  onPress: () => void;
}

export function CategoryTile({ category, isSelected, onPress }: CategoryTileProps): ReactNode {
  const styles = useStyles();
  const label = getCategoryLabel(category, useLocale());
  const { icon, solid, glyph, tint } = getCategoryTheme(category, useTheme());
  return (
    <Pressable aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.tile}>
      <View style={[styles.square, { backgroundColor: isSelected ? solid : tint }]}>
        <Icon name={icon} size={28} color="onScrim" tint={isSelected ? undefined : glyph} />
        {isSelected && (
          <View style={styles.check}>
            <Icon name="check_circle-fill" size={20} />
          </View>
        )}
      </View>
      <Text variant="caption" isBold={isSelected} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { alignItems: 'center', gap: SPACING.xs },
  square: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  check: {
    position: 'absolute',
    top: -4,
    right: -4,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
}));
