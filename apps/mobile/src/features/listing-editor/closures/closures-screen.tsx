import { MAX_CLOSURE_DAYS_AHEAD } from '@takeout/domain/hours/closures';
import { addDays, getJapanDate } from '@takeout/domain/time/japan-time';
import { dateSchema } from '@takeout/domain/time/time-schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateTimeField } from '../../../components/operator/date-time-field';
import { EditorScreen } from '../../../components/operator/editor-screen';
import { SaveButton } from '../../../components/operator/save-button';
import { useErrorMessages } from '../../../i18n/use-error-messages';
import { useNow } from '../../../state/now';
import { setServerErrors } from '../../../state/operator/set-server-errors';
import { useDraftForm } from '../../../state/operator/use-draft-form';
import { ButtonRow } from '../../../ui/button-row';
import { FieldError } from '../../../ui/field-error';
import { Text } from '../../../ui/text';
import { useEditedListing } from '../edited-listing';
import { getDraftKey } from '../editor-navigation';
import { useSaveListing } from '../use-save-listing';
import { ClosureList } from './closure-list';

const closureFormSchema = z.object({ date: dateSchema, endDate: dateSchema });

export function ClosuresScreen(): ReactNode {
  const { t } = useTranslation('listing-sections');
  const { getFieldMessage } = useErrorMessages();
  const listing = useEditedListing();
  const today = getJapanDate(useNow());
  const { form, isRestored, clearDraft } = useDraftForm({
    draftKey: getDraftKey(listing.id, 'Closures'),
    schema: closureFormSchema,
    defaultValues: { date: addDays(today, 1), endDate: addDays(today, 1) },
  });
  const { save, isSaving, error } = useSaveListing((failure) => setServerErrors(form, failure));
  const [date, endDate] = useWatch({ control: form.control, name: ['date', 'endDate'] });
  const { errors } = form.formState;
  const maximumDate = addDays(today, MAX_CLOSURE_DAYS_AHEAD);

  function changeStartDate(startDate: string): void {
    form.setValue('date', startDate);
    if (endDate === date || endDate < startDate) form.setValue('endDate', startDate);
  }

  const submitForm = form.handleSubmit((range) =>
    save((apiClient) => apiClient.addClosure(listing.id, range), clearDraft),
  );

  return (
    <EditorScreen
      title={t('closures.title')}
      isRestored={isRestored}
      error={error}
      footer={<SaveButton label={t('closures.add')} isBusy={isSaving} onPress={submitForm} />}
    >
      <Text color="secondaryText">{t('closures.introduction')}</Text>
      <ButtonRow>
        <DateTimeField
          mode="date"
          label={t('closures.date')}
          value={date}
          minimumDate={today}
          maximumDate={maximumDate}
          isInvalid={errors.date !== undefined}
          onChange={changeStartDate}
        />
        <DateTimeField
          mode="date"
          label={t('closures.endDate')}
          value={endDate}
          minimumDate={date}
          maximumDate={maximumDate}
          isInvalid={errors.endDate !== undefined}
          onChange={(value) => form.setValue('endDate', value)}
        />
      </ButtonRow>
      <FieldError message={getFieldMessage((errors.date ?? errors.endDate)?.message)} />
      <ClosureList
        isDisabled={isSaving}
        onRemove={(range) => save((apiClient) => apiClient.removeClosure(listing.id, range))}
      />
    </EditorScreen>
  );
}
