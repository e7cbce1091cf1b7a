import { RADIUS_OPTIONS_KM } from '@takeout/domain/nearby/nearby-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countActiveFilters } from '../../state/filters';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Card } from '../../ui/card';
import { FieldLabel } from '../../ui/field-label';
import { SegmentedControl } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { SwitchRow } from '../../ui/switch-row';
import { SPACING } from '../../ui/theme/tokens';
import { CategoryChips } from './category-chips';
import { FILTER_TOGGLES, useFilters } from './use-filters';

const TOGGLE_ICONS = {
  openNow: 'schedule',
  trucksOnly: 'local_shipping',
  ecoBoxOnly: 'nest_eco_leaf',
} as const;

interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Every filter in one place. Changes apply at once. */
export function FilterSheet({ isOpen, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation(['filters', 'common']);
  const { filters, setRadius, toggleFilter, resetFilters } = useFilters();
  const footer = (
    <ButtonRow>
      <Button
        label={t('clear')}
        variant="secondary"
        isDisabled={countActiveFilters(filters) === 0}
        onPress={resetFilters}
      />
      <Button label={t('common:done')} onPress={onClose} />
    </ButtonRow>
  );
  return (
    <Sheet isOpen={isOpen} title={t('title')} footer={footer} onClose={onClose}>
      <View style={styles.group}>
        <FieldLabel text={t('radius')} />
        <SegmentedControl
          label={t('radius')}
          options={RADIUS_OPTIONS_KM.map((radiusKm) => ({
            value: radiusKm,
            label: t('radiusValue', { radiusKm }),
          }))}
          value={filters.radiusKm}
          onChange={setRadius}
        />
      </View>
      <Card isPadded={false}>
        {FILTER_TOGGLES.map((toggle) => (
          <SwitchRow
            key={toggle}
            label={t(toggle)}
            icon={TOGGLE_ICONS[toggle]}
            value={filters[toggle]}
            onValueChange={() => toggleFilter(toggle)}
          />
        ))}
      </Card>
      <View style={styles.group}>
        <FieldLabel text={t('categories')} />
        <View style={styles.chips}>
          <CategoryChips />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
