import { getCategoryLabel } from '@takeout/domain/labels/category-labels';
import type { Category } from '@takeout/domain/listing/category';
import type { ReactNode } from 'react';
import { useLocale } from '../i18n/use-locale';
import { Chip } from '../ui/chip';
import { getCategoryTheme } from '../ui/theme/category-theme';
import { useTheme } from '../ui/theme/theme-provider';

interface CategoryChipProps {
  category: Category;
  isSelected: boolean;
  isFloating?: boolean;
  onPress: () => void;
}

export function CategoryChip({ category, ...chipProps }: CategoryChipProps): ReactNode {
  const label = getCategoryLabel(category, useLocale());
  const { icon, glyph } = getCategoryTheme(category, useTheme());
  return <Chip label={label} icon={icon} iconTint={glyph} {...chipProps} />;
}
