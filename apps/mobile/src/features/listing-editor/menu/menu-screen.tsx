import { MAX_MENU_ITEM_COUNT } from '@takeout/domain/listing/menu-item';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../../components/operator/editor-screen';
import { SaveButton } from '../../../components/operator/save-button';
import { Banner } from '../../../ui/banner';
import { ButtonRow } from '../../../ui/button-row';
import { EmptyState } from '../../../ui/empty-state';
import { RowCard } from '../../../ui/row-card';
import { useEditedListing } from '../edited-listing';
import { useEditorNavigation } from '../editor-navigation';
import { MenuItemRow } from './menu-item-row';

export function MenuScreen(): ReactNode {
  const { t } = useTranslation('menu-editor');
  const navigation = useEditorNavigation();
  const { menu } = useEditedListing();

  const addButtons = (
    <ButtonRow>
      <SaveButton
        variant="secondary"
        icon="content_paste"
        label={t('menu.paste')}
        onPress={() => navigation.navigate('MenuPaste')}
      />
      <SaveButton
        icon="add"
        label={t('menu.addItem')}
        onPress={() => navigation.navigate('MenuItem')}
      />
    </ButtonRow>
  );

  return (
    <EditorScreen
      title={t('menu.title')}
      headerAction={
        menu.length > 1 && (
          <SaveButton
            variant="text"
            label={t('menu.reorder')}
            onPress={() => navigation.navigate('MenuOrder')}
          />
        )
      }
      footer={
        menu.length < MAX_MENU_ITEM_COUNT ? (
          addButtons
        ) : (
          <Banner message={t('menu.limit', { limit: MAX_MENU_ITEM_COUNT })} />
        )
      }
    >
      {menu.length === 0 ? (
        <EmptyState
          illustration="bento"
          title={t('menu.emptyTitle')}
          message={t('menu.emptyMessage')}
          isInline
        />
      ) : (
        <RowCard label={t('menu.itemCount', { count: menu.length })}>
          {menu.map((item) => (
            <MenuItemRow
              key={item.id}
              item={item}
              onPress={() => navigation.navigate('MenuItem', { itemId: item.id })}
            />
          ))}
        </RowCard>
      )}
    </EditorScreen>
  );
}
