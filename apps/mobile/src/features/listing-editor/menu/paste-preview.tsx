import { MAX_MENU_ITEM_COUNT } from '@takeout/domain/listing/menu-item';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/banner';
import { Icon } from '../../../ui/icon';
import { ListItem } from '../../../ui/list-item';
import { RowCard } from '../../../ui/row-card';
import { MenuItemRow } from './menu-item-row';
import type { PastedLine } from './pasted-lines';

/** Unreadable lines come first, where a long menu cannot hide them. */
export function PastePreview({ lines }: { lines: PastedLine[] }): ReactNode {
  const { t } = useTranslation('menu-editor');
  const unreadableLines = lines.filter(({ item }) => item === null);
  const previewLines = [...unreadableLines, ...lines.filter(({ item }) => item !== null)];
  return (
    <>
      {unreadableLines.length > 0 && (
        <Banner
          tone="warning"
          message={t('paste.unreadableCount', { count: unreadableLines.length })}
        />
      )}
      <RowCard label={t('paste.preview')}>
        {previewLines
          .slice(0, MAX_MENU_ITEM_COUNT)
          .map(({ text, item, isDuplicate }, index) =>
            item ? (
              <MenuItemRow
                key={index}
                item={isDuplicate ? { ...item, note: t('paste.duplicate') } : item}
                isDimmed={isDuplicate}
              />
            ) : (
              <ListItem
                key={index}
                title={text}
                subtitle={t('paste.unreadable')}
                trailing={<Icon name="warning-fill" size={20} color="warning" />}
              />
            ),
          )}
      </RowCard>
    </>
  );
}
