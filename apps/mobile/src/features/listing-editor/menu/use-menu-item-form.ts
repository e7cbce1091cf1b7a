import { menuItemInputSchema, type MenuItem } from '@takeout/domain/listing/menu-item';
import { typedPriceSchema } from '@takeout/domain/text/price';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../../services/services-context';
import { useDraftForm, type DraftForm } from '../../../state/operator/use-draft-form';
import { useEditedListing } from '../edited-listing';
import { getDraftKey, useEditorNavigation } from '../editor-navigation';
import { useSaveListing, type ListingSave } from '../use-save-listing';

const menuItemFormSchema = menuItemInputSchema
  .pick({ name: true, note: true })
  .extend({ id: z.string(), priceYen: typedPriceSchema });

type MenuItemValues = z.input<typeof menuItemFormSchema>;

const EMPTY_VALUES = { name: '', priceYen: '', note: '' };

interface MenuItemForm
  extends
    DraftForm<MenuItemValues, z.output<typeof menuItemFormSchema>>,
    Omit<ListingSave, 'save'> {
  saveAndClose: () => Promise<void>;
  saveAndAddNext: () => Promise<void>;
  deleteItem: () => Promise<void>;
  /** The name of the item that `saveAndAddNext` last saved. */
  addedName: string | null;
}

/** Edits `item`, or adds items when it is undefined. */
export function useMenuItemForm(item: MenuItem | undefined): MenuItemForm {
  const { t } = useTranslation(['menu-editor', 'common']);
  const { alerts, createId, haptics } = useServices();
  const navigation = useEditorNavigation();
  const listing = useEditedListing();
  const [addedName, setAddedName] = useState<string | null>(null);
  const [defaultValues] = useState<MenuItemValues>(() =>
    item
      ? { id: item.id, name: item.name, priceYen: String(item.priceYen), note: item.note ?? '' }
      : { id: createId(), ...EMPTY_VALUES },
  );
  const draftForm = useDraftForm({
    draftKey: `${getDraftKey(listing.id, 'MenuItem')}.${item?.id ?? 'new'}`,
    schema: menuItemFormSchema,
    defaultValues,
    isDraftObsolete: (draft) => !item && listing.menu.some(({ id }) => id === draft.id),
  });
  const { form, hasChanges, clearDraft } = draftForm;
  const { save, isSaving, error } = useSaveListing();

  function closeScreen(): void {
    clearDraft();
    navigation.goBack();
  }

  function startNextItem(savedName: string): void {
    clearDraft({ id: createId(), ...EMPTY_VALUES });
    setAddedName(savedName);
    haptics.play('success');
  }

  function submitItem(onSaved: (name: string) => void): Promise<void> {
    return form.handleSubmit(({ id, ...input }) =>
      save(
        (apiClient) => apiClient.saveMenuItem(listing.id, id, input),
        () => onSaved(input.name),
      ),
    )();
  }

  return {
    ...draftForm,
    isSaving,
    error,
    addedName,
    saveAndClose: async () =>
      addedName !== null && !hasChanges ? closeScreen() : submitItem(closeScreen),
    saveAndAddNext: () => submitItem(startNextItem),
    async deleteItem() {
      const isConfirmed = await alerts.confirm({
        title: t('menu.deleteTitle', { name: defaultValues.name }),
        confirmLabel: t('common:delete'),
        cancelLabel: t('common:cancel'),
        isDestructive: true,
      });
      if (isConfirmed)
        save((apiClient) => apiClient.deleteMenuItem(listing.id, defaultValues.id), closeScreen);
    },
  };
}
