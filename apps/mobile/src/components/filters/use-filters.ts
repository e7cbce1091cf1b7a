import type { Category } from '@takeout/domain/listing/category';
import { useAtom } from 'jotai';
import { useServices } from '../../services/services-context';
import { clearFilters, filtersAtom, type Filters } from '../../state/filters';

export const FILTER_TOGGLES = ['openNow', 'trucksOnly', 'ecoBoxOnly'] as const;

type FilterToggle = (typeof FILTER_TOGGLES)[number];

interface FilterControls {
  filters: Filters;
  setRadius: (radiusKm: number) => void;
  toggleFilter: (toggle: FilterToggle) => void;
  toggleCategory: (category: Category) => void;
  resetFilters: () => void;
}

export function useFilters(): FilterControls {
  const { haptics } = useServices();
  const [filters, setFilters] = useAtom(filtersAtom);

  function updateFilters(getChanges: (current: Filters) => Partial<Filters>): void {
    haptics.play('selection');
    setFilters((current) => ({ ...current, ...getChanges(current) }));
  }

  return {
    filters,
    setRadius: (radiusKm) => updateFilters(() => ({ radiusKm })),
    toggleFilter: (toggle) => updateFilters((current) => ({ [toggle]: !current[toggle] })),
    toggleCategory: (category) =>
      updateFilters(({ categories }) => ({
        categories: categories.includes(category)
          ? categories.filter((other) => other !== category)
          : [...categories, category],
      })),
    resetFilters: () => updateFilters(clearFilters),
  };
}
