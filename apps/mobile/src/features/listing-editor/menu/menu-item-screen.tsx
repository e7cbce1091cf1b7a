import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import {
  formatPrice,
  MAX_MENU_ITEM_NAME_LENGTH,
  MAX_MENU_ITEM_NOTE_LENGTH,
  MAX_PRICE_YEN,
} from '@takeout/domain/listing/menu-item';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../../components/operator/editor-screen';
import { SaveButton } from '../../../components/operator/save-button';
import { Banner } from '../../../ui/banner';
import { ButtonRow } from '../../../ui/button-row';
import { useIsNarrow } from '../../../ui/use-is-narrow';
import { useEditedListing } from '../edited-listing';
import type { EditorParamList } from '../editor-navigation';
import { EditorTextField } from '../editor-text-field';
import { useMenuItemForm } from './use-menu-item-form';

export function MenuItemScreen({
  route,
}: NativeStackScreenProps<EditorParamList, 'MenuItem'>): ReactNode {
  const { t } = useTranslation(['menu-editor', 'common']);
  const { menu } = useEditedListing();
  // Read once, so that the screen does not turn into the "add" form when its item is deleted.
  const [item] = useState(() => menu.find(({ id }) => id === route.params?.itemId));
  const { form, isRestored, hasChanges, isSaving, error, addedName, ...actions } =
    useMenuItemForm(item);
  const isPriceOutOfRange = form.formState.errors.priceYen?.message === 'out_of_range';
  // Two stacked buttons and the keyboard would leave no room for the fields.
  const isCloseInHeader = useIsNarrow() && !item;
  const closeAction = {
    label: t(addedName !== null && !hasChanges ? 'common:done' : 'common:save'),
    isBusy: isSaving,
    onPress: actions.saveAndClose,
  };

  return (
    <EditorScreen
      title={t(item ? 'menu.editItem' : 'menu.addItem')}
      isRestored={isRestored}
      error={error}
      headerAction={isCloseInHeader && <SaveButton variant="text" {...closeAction} />}
      footer={
        <ButtonRow>
          {!isCloseInHeader && (
            <SaveButton variant={item ? 'primary' : 'secondary'} {...closeAction} />
          )}
          {!item && (
            <SaveButton
              label={t('menu.saveAndAddNext')}
              isBusy={isSaving}
              onPress={actions.saveAndAddNext}
            />
          )}
        </ButtonRow>
      }
    >
      {addedName !== null && (
        <Banner
          icon="check_circle-fill"
          message={t('menu.itemAdded', { name: addedName, total: menu.length })}
        />
      )}
      <EditorTextField
        control={form.control}
        name="name"
        label={t('menu.name')}
        placeholder={t('menu.namePlaceholder')}
        maxLength={MAX_MENU_ITEM_NAME_LENGTH}
        // The field remounts when the form is cleared, which focuses it for the next item.
        autoFocus={!item}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('priceYen')}
      />
      <EditorTextField
        control={form.control}
        name="priceYen"
        label={t('menu.price')}
        placeholder={t('menu.pricePlaceholder')}
        error={
          isPriceOutOfRange
            ? t('menu.priceLimit', { price: formatPrice(MAX_PRICE_YEN) })
            : undefined
        }
        inputMode="numeric"
      />
      <EditorTextField
        control={form.control}
        name="note"
        label={t('menu.note')}
        placeholder={t('menu.notePlaceholder')}
        maxLength={MAX_MENU_ITEM_NOTE_LENGTH}
      />
      {item && (
        <SaveButton
          variant="dangerText"
          icon="delete"
          label={t('menu.deleteItem')}
          isDisabled={isSaving}
          onPress={actions.deleteItem}
        />
      )}
    </EditorScreen>
  );
}
