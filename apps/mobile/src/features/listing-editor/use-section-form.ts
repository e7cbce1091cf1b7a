import type { ListingPatch } from '@takeout/domain/listing/listing-input';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { setServerErrors } from '../../state/operator/set-server-errors';
import { useDraftForm, type DraftForm } from '../../state/operator/use-draft-form';
import { useEditedListing } from './edited-listing';
import { getDraftKey, useEditorNavigation, type EditorParamList } from './editor-navigation';
import { useSaveListing, type ListingSave } from './use-save-listing';

export interface SectionForm<Values extends FieldValues, Output>
  extends DraftForm<Values, Output>, Omit<ListingSave, 'save'> {
  /** `onSaved` defaults to closing the screen. */
  savePatch: (patch: ListingPatch, onSaved?: () => void) => void;
}

/** The form of a screen that edits some of the listing's own fields. */
export function useSectionForm<Values extends FieldValues, Output>(
  routeName: keyof EditorParamList,
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<Values>,
): SectionForm<Values, Output> {
  const { id } = useEditedListing();
  const navigation = useEditorNavigation();
  const draftForm = useDraftForm({ draftKey: getDraftKey(id, routeName), schema, defaultValues });
  const { save, isSaving, error } = useSaveListing((failure) =>
    setServerErrors(draftForm.form, failure),
  );
  return {
    ...draftForm,
    isSaving,
    error,
    savePatch: (patch, onSaved = navigation.goBack) =>
      save(
        (apiClient) => apiClient.updateListing(id, patch),
        () => {
          draftForm.clearDraft();
          onSaved();
        },
      ),
  };
}
