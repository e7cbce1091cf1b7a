import { getCategoryLabel } from '@takeout/domain/labels/category-labels';
import { CATEGORIES } from '@takeout/domain/listing/category';
import type { ReactNode } from 'react';
import { useLocale } from '../../i18n/use-locale';
import { Chip } from '../../ui/chip';
import { getCategoryTheme } from '../../ui/theme/category-theme';
import { useTheme } from '../../ui/theme/theme-provider';
import { useFilters } from './use-filters';

/** One chip per category, laid out by the parent. */
export function CategoryChips({ isFloating = false }: { isFloating?: boolean }): ReactNode {
  const theme = useTheme();
  const locale = useLocale();
  const { filters, toggleCategory } = useFilters();
  return CATEGORIES.map((category) => {
    const { icon, glyph } = getCategoryTheme(category, theme);
    return (
      <Chip
        key={category}
        label={getCategoryLabel(category, locale)}
        icon={icon}
        iconTint={glyph}
        isFloating={isFloating}
        isSelected={filters.categories.includes(category)}
        onPress={() => toggleCategory(category)}
      />
    );
  });
}
