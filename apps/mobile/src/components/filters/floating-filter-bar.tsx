import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countActiveFilters } from '../../state/filters';
import { Chip } from '../../ui/chip';
import { HorizontalScroll } from '../../ui/horizontal-scroll';
import { CategoryChips } from './category-chips';
import { FilterSheet } from './filter-sheet';
import { useFilters } from './use-filters';

/** The map's filters: a chip that opens the sheet and counts what is active, then the categories. */
export function FloatingFilterBar(): ReactNode {
  const { t } = useTranslation('filters');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterCount = countActiveFilters(useFilters().filters);
  return (
    <>
      <HorizontalScroll>
        <Chip
          label={filterCount > 0 ? t('titleWithCount', { filterCount }) : t('title')}
          icon="tune"
          isFloating
          isSelected={filterCount > 0}
          onPress={() => setIsSheetOpen(true)}
        />
        <CategoryChips isFloating />
      </HorizontalScroll>
      <FilterSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
