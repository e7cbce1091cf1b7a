import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/divider';

/** A truck may have 1,000 stops, which are too many to mount at once. */
const EXPANSION_ITEM_COUNT = 50;

interface ExpandableListProps<Item> {
  items: Item[];
  initialCount: number;
  renderItem: (item: Item) => ReactNode;
}

/** Shows the first items, so that a long list does not push the later sections out of reach. */
export function ExpandableList<Item extends { id: string }>({
  items,
  initialCount,
  renderItem,
}: ExpandableListProps<Item>): ReactNode {
  const { t } = useTranslation('listing-detail');
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const itemCount = Math.min(items.length - visibleCount, EXPANSION_ITEM_COUNT);
  return (
    <>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
      {itemCount > 0 && (
        <Button
          label={t('showMore', { itemCount })}
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + itemCount)}
        />
      )}
    </>
  );
}
