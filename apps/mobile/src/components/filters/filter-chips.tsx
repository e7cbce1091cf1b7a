import { RADIUS_OPTIONS_KM } from '@takeout/domain/nearby/nearby-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../ui/chip';
import { HorizontalScroll } from '../../ui/horizontal-scroll';
import { RadioRow } from '../../ui/radio-row';
import { Sheet } from '../../ui/sheet';
import { FILTER_TOGGLES, useFilters } from './use-filters';

/** The list's filters: the radius and the three toggles. */
export function FilterChips(): ReactNode {
  const { t } = useTranslation('filters');
  const { filters, setRadius, toggleFilter } = useFilters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectRadius(radiusKm: number): void {
    setRadius(radiusKm);
    setIsSheetOpen(false);
  }

  return (
    <>
      <HorizontalScroll>
        <Chip
          label={t('radiusValue', { radiusKm: filters.radiusKm })}
          accessibilityLabel={t('radiusLabel', { radiusKm: filters.radiusKm })}
          trailingIcon="keyboard_arrow_down"
          onPress={() => setIsSheetOpen(true)}
        />
        {FILTER_TOGGLES.map((toggle) => (
          <Chip
            key={toggle}
            label={t(toggle)}
            isSelected={filters[toggle]}
            onPress={() => toggleFilter(toggle)}
          />
        ))}
      </HorizontalScroll>
      <Sheet isOpen={isSheetOpen} title={t('radius')} onClose={() => setIsSheetOpen(false)}>
        <View role="radiogroup">
          {RADIUS_OPTIONS_KM.map((radiusKm) => (
            <RadioRow
              key={radiusKm}
              label={t('radiusValue', { radiusKm })}
              isSelected={radiusKm === filters.radiusKm}
              onPress={() => selectRadius(radiusKm)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
