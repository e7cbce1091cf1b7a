import { getCategoryLabel } from '@takeout/domain/labels/category-labels';
import { CATEGORIES, type Category } from '@takeout/domain/listing/category';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../i18n/use-locale';
import { Chip } from '../../../ui/chip';
import { getCategoryTheme } from '../../../ui/theme/category-theme';
import { useTheme } from '../../../ui/theme/theme-provider';
import { ChipGroup } from '../chip-group';

interface CategoryPickerProps {
  value: Category | null;
  onChange: (category: Category) => void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps): ReactNode {
  const { t } = useTranslation('listing-sections');
  const locale = useLocale();
  const theme = useTheme();
  return (
    <ChipGroup label={t('basics.category')}>
      {CATEGORIES.map((category) => {
        const { icon, glyph } = getCategoryTheme(category, theme);
        return (
          <Chip
            key={category}
            label={getCategoryLabel(category, locale)}
            icon={icon}
            iconTint={glyph}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        );
      })}
    </ChipGroup>
  );
}
