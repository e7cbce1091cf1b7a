import { MAX_DESCRIPTION_LENGTH } from '@takeout/domain/listing/listing-input';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EditorScreen } from '../../../components/operator/editor-screen';
import { SaveButton } from '../../../components/operator/save-button';
import { useErrorScroll } from '../../../components/operator/use-error-scroll';
import { useEditedListing } from '../edited-listing';
import { EditorTextField } from '../editor-text-field';
import { useSectionForm } from '../use-section-form';
import { basicsFormSchema, toListingFields } from './basics-form';
import { IdentityFields } from './identity-fields';

export function BasicsScreen(): ReactNode {
  const { t } = useTranslation(['listing-sections', 'common']);
  const listing = useEditedListing();
  const { id, name, type, category, description, phone } = listing;
  const { form, isRestored, savePatch, isSaving, error } = useSectionForm(
    'Basics',
    basicsFormSchema,
    { id, name, type, category, description, phone: phone ?? '', suggestion: null },
  );
  const { scrollRef, trackField, scrollToFirstError } = useErrorScroll();
  const hasPin = listing.lat !== null;
  const submitForm = form.handleSubmit(
    (values) =>
      savePatch(toListingFields(hasPin ? { ...values, suggestion: null } : values, listing)),
    (errors) => scrollToFirstError(Object.keys(errors)),
  );

  return (
    <EditorScreen
      title={t('basics.title')}
      isRestored={isRestored}
      error={error}
      scrollRef={scrollRef}
      footer={<SaveButton label={t('common:save')} isBusy={isSaving} onPress={submitForm} />}
    >
      <IdentityFields form={form} hasPin={hasPin} onNameLayout={trackField('name')} />
      <View onLayout={trackField('phone')}>
        <EditorTextField
          control={form.control}
          name="phone"
          label={t('basics.phone')}
          hint={t('basics.phoneHint')}
          inputMode="tel"
          autoComplete="tel"
        />
      </View>
      <View onLayout={trackField('description')}>
        <EditorTextField
          control={form.control}
          name="description"
          label={t('basics.description')}
          placeholder={t('basics.descriptionPlaceholder')}
          maxLength={MAX_DESCRIPTION_LENGTH}
          multiline
        />
      </View>
    </EditorScreen>
  );
}
