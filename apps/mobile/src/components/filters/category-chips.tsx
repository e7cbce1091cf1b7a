import { CATEGORIES } from '@takeout/domain/listing/category';
import type { ReactNode } from 'react';
import { CategoryChip } from '../category-chip';
import { useFilters } from './use-filters';

/** One chip per category, laid out by the parent. */
export function CategoryChips({ isFloating = false }: { isFloating?: boolean }): ReactNode {
  const { filters, toggleCategory } = useFilters();
  return CATEGORIES.map((category) => (
    <CategoryChip
      key={category}
      category={category}
      isFloating={isFloating}
      isSelected={filters.categories.includes(category)}
      onPress={() => toggleCategory(category)}
    />
  ));
}
