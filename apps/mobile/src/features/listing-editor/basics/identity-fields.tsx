import { getListingTypeLabel } from '@takeout/domain/labels/category-labels';
import { listingTypeSchema } from '@takeout/domain/listing/listing';
import { MAX_NAME_LENGTH } from '@takeout/domain/listing/listing-input';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { useLocale } from '../../../i18n/use-locale';
import { SegmentedControl } from '../../../ui/segmented-control';
import { EditorTextField } from '../editor-text-field';
import type { BasicsOutput, BasicsValues } from './basics-form';
import { CategoryPicker } from './category-picker';
import { NameSuggestions } from './name-suggestions';

const TYPE_ICONS = { shop: 'storefront', truck: 'local_shipping' } as const;

interface IdentityFieldsProps {
  form: UseFormReturn<BasicsValues, unknown, BasicsOutput>;
  /** Suggestions would move the pin, so they are offered only without one. */
  hasPin: boolean;
  onNameLayout?: ViewProps['onLayout'];
}

export function IdentityFields({ form, hasPin, onNameLayout }: IdentityFieldsProps): ReactNode {
  const { t } = useTranslation('listing-sections');
  const locale = useLocale();
  const { control } = form;
  const { field: type } = useController({ control, name: 'type' });
  const { field: category } = useController({ control, name: 'category' });
  return (
    <>
      <SegmentedControl
        label={t('basics.type')}
        options={listingTypeSchema.options.map((value) => ({
          value,
          label: getListingTypeLabel(value, locale),
          icon: TYPE_ICONS[value],
        }))}
        value={type.value}
        onChange={type.onChange}
      />
      <View onLayout={onNameLayout}>
        <EditorTextField
          control={control}
          name="name"
          label={t('basics.name')}
          placeholder={t('basics.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
        />
      </View>
      {type.value === 'shop' && !hasPin && <NameSuggestions form={form} />}
      <CategoryPicker value={category.value} onChange={category.onChange} />
    </>
  );
}
