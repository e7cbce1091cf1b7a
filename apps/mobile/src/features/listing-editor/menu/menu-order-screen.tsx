import type { MenuItem } from '@takeout/domain/listing/menu-item';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EditorScreen } from '../../../components/operator/editor-screen';
import { SaveButton } from '../../../components/operator/save-button';
import { useDraftForm } from '../../../state/operator/use-draft-form';
import { RowCard } from '../../../ui/row-card';
import { Text } from '../../../ui/text';
import { useEditedListing } from '../edited-listing';
import { getDraftKey, useEditorNavigation } from '../editor-navigation';
import { useSaveListing } from '../use-save-listing';
import { MenuOrderRow } from './menu-order-row';

const orderFormSchema = z.object({ itemIds: z.array(z.string()) });

/** Items that were added after `itemIds` was stored go last. */
function orderItems(menu: MenuItem[], itemIds: string[]): MenuItem[] {
  const orderedItems = itemIds.flatMap((itemId) => menu.filter(({ id }) => id === itemId));
  return [...new Set([...orderedItems, ...menu])];
}

export function MenuOrderScreen(): ReactNode {
  const { t } = useTranslation(['menu-editor', 'common']);
  const navigation = useEditorNavigation();
  const listing = useEditedListing();
  const { form, isRestored, clearDraft } = useDraftForm({
    draftKey: getDraftKey(listing.id, 'MenuOrder'),
    schema: orderFormSchema,
    defaultValues: { itemIds: listing.menu.map(({ id }) => id) },
  });
  const { field } = useController({ control: form.control, name: 'itemIds' });
  const { save, isSaving, error } = useSaveListing();
  const items = orderItems(listing.menu, field.value);

  function moveItem(itemId: string, targetIndex: number): void {
    const itemIds = items.map(({ id }) => id).filter((id) => id !== itemId);
    itemIds.splice(targetIndex, 0, itemId);
    field.onChange(itemIds);
  }

  function saveOrder(): void {
    const sortedItems = items.map((item, sortOrder) => ({ ...item, sortOrder }));
    save(
      (apiClient) => apiClient.saveMenuItems(listing.id, sortedItems),
      () => {
        clearDraft();
        navigation.goBack();
      },
    );
  }

  return (
    <EditorScreen
      title={t('menu.reorder')}
      isRestored={isRestored}
      error={error}
      footer={<SaveButton label={t('common:save')} isBusy={isSaving} onPress={saveOrder} />}
    >
      <Text color="secondaryText">{t('order.introduction')}</Text>
      <RowCard>
        {items.map((item, index) => (
          <MenuOrderRow
            key={item.id}
            name={item.name}
            index={index}
            itemCount={items.length}
            onMove={(targetIndex) => moveItem(item.id, targetIndex)}
          />
        ))}
      </RowCard>
    </EditorScreen>
  );
}
