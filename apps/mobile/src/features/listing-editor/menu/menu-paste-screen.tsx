import { MAX_MENU_ITEM_COUNT } from '@takeout/domain/listing/menu-item';
import { MAX_MENU_TEXT_LENGTH } from '@takeout/domain/text/menu-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../../components/operator/editor-screen';
import { SaveButton } from '../../../components/operator/save-button';
import { Banner } from '../../../ui/banner';
import { EditorTextField } from '../editor-text-field';
import { PastePreview } from './paste-preview';
import { useMenuPasteForm } from './use-menu-paste-form';

export function MenuPasteScreen(): ReactNode {
  const { t } = useTranslation(['menu-editor', 'common']);
  const { form, isRestored, isSaving, error, lines, newItemCount, isOverLimit, addItems } =
    useMenuPasteForm();
  const hasOnlyUnreadableLines = newItemCount === 0 && lines.some(({ item }) => item === null);
  return (
    <EditorScreen
      title={t('menu.paste')}
      isRestored={isRestored}
      error={error}
      footer={
        <>
          {isOverLimit && (
            <Banner tone="error" message={t('menu.limit', { limit: MAX_MENU_ITEM_COUNT })} />
          )}
          <SaveButton
            label={newItemCount > 0 ? t('paste.add', { count: newItemCount }) : t('common:add')}
            isBusy={isSaving}
            isDisabled={isOverLimit || hasOnlyUnreadableLines}
            onPress={addItems}
          />
        </>
      }
    >
      <EditorTextField
        control={form.control}
        name="text"
        label={t('paste.text')}
        placeholder={t('paste.placeholder')}
        hint={t('paste.hint')}
        maxLength={MAX_MENU_TEXT_LENGTH}
        multiline
        numberOfLines={6}
        autoCorrect={false}
      />
      {lines.length > 0 && !isOverLimit && <PastePreview lines={lines} />}
    </EditorScreen>
  );
}
