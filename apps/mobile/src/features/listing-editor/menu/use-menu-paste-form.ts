import { MAX_MENU_ITEM_COUNT } from '@takeout/domain/listing/menu-item';
import { MAX_MENU_TEXT_LENGTH, type MenuTextItem } from '@takeout/domain/text/menu-text';
import { createRequiredTextSchema } from '@takeout/domain/text/text-schemas';
import { useDeferredValue, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../../services/services-context';
import { useDraftForm, type DraftForm } from '../../../state/operator/use-draft-form';
import { useEditedListing } from '../edited-listing';
import { getDraftKey, useEditorNavigation } from '../editor-navigation';
import { useSaveListing, type ListingSave } from '../use-save-listing';
import { getItemKey, listPastedLines, type PastedLine } from './pasted-lines';

const pasteFormSchema = z.object({ text: createRequiredTextSchema(MAX_MENU_TEXT_LENGTH) });

type PasteValues = z.infer<typeof pasteFormSchema>;

interface MenuPasteForm extends DraftForm<PasteValues, PasteValues>, Omit<ListingSave, 'save'> {
  lines: PastedLine[];
  newItemCount: number;
  isOverLimit: boolean;
  /** Adds the readable lines. The unreadable ones stay in the field for correction. */
  addItems: () => Promise<void>;
}

function listNewItems(lines: PastedLine[]): MenuTextItem[] {
  return lines.flatMap(({ item, isDuplicate }) => (item && !isDuplicate ? [item] : []));
}

export function useMenuPasteForm(): MenuPasteForm {
  const { t } = useTranslation('menu-editor');
  const { createId, toast } = useServices();
  const navigation = useEditorNavigation();
  const { id: listingId, menu } = useEditedListing();
  const draftForm = useDraftForm({
    draftKey: getDraftKey(listingId, 'MenuPaste'),
    schema: pasteFormSchema,
    defaultValues: { text: '' },
  });
  const { form, clearDraft } = draftForm;
  const { save, isSaving, error } = useSaveListing();
  const [idsByItemKey] = useState(() => new Map<string, string>());
  const text = useDeferredValue(useWatch({ control: form.control, name: 'text' }));
  const lines = useMemo(
    () => (text.length > MAX_MENU_TEXT_LENGTH ? [] : listPastedLines(text, menu)),
    [text, menu],
  );
  const newItemCount = listNewItems(lines).length;

  /** A retry reuses the id, in case the failed request was applied. */
  function assignId(item: MenuTextItem): MenuTextItem & { id: string } {
    const id = idsByItemKey.get(getItemKey(item)) ?? createId();
    idsByItemKey.set(getItemKey(item), id);
    return { ...item, id };
  }

  function saveLines(submittedLines: PastedLine[]): void {
    const items = listNewItems(submittedLines).map(assignId);
    const unreadableLines = submittedLines.filter(({ item }) => item === null);
    save(
      (apiClient) => apiClient.saveMenuItems(listingId, items),
      () => {
        if (items.length > 0) toast.show(t('paste.added', { count: items.length }), 'success');
        if (unreadableLines.length > 0) {
          form.setValue('text', unreadableLines.map((line) => line.text).join('\n'));
        } else {
          clearDraft();
          navigation.goBack();
        }
      },
    );
  }

  return {
    ...draftForm,
    isSaving,
    error,
    lines,
    newItemCount,
    isOverLimit: menu.length + newItemCount > MAX_MENU_ITEM_COUNT,
    addItems: form.handleSubmit((values) => saveLines(listPastedLines(values.text, menu))),
  };
}
