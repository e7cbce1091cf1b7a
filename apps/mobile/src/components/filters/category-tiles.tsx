import { CATEGORIES } from '@takeout/domain/listing/category';
import type { ReactNode } from 'react';
import { HorizontalScroll } from '../../ui/horizontal-scroll';
import { CategoryTile } from '../category-tile';
import { useFilters } from './use-filters';

export function CategoryTiles(): ReactNode {
  const { filters, toggleCategory } = useFilters();
  return (
    <HorizontalScroll>
      {CATEGORIES.map((category) => (
        <CategoryTile
          key={category}
          category={category}
          isSelected={filters.categories.includes(category)}
          onPress={() => toggleCategory(category)}
        />
      ))}
    </HorizontalScroll>
  );
}
