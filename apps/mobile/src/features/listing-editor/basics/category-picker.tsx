import { CATEGORIES, type Category } from '@takeout/domain/listing/category';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CategoryChip } from '../../../components/category-chip';
import { FieldLabel } from '../../../ui/field-label';
import { SPACING } from '../../../ui/theme/tokens';

interface CategoryPickerProps {
  value: Category | null;
  onChange: (category: Category) => void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps): ReactNode {
  const { t } = useTranslation('listing-sections');
  return (
    <View style={styles.picker}>
      <FieldLabel text={t('basics.category')} />
      <View style={styles.chips}>
        {CATEGORIES.map((category) => (
          <CategoryChip
            key={category}
            category={category}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
