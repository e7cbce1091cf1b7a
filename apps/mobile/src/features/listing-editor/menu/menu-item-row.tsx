import { formatPrice } from '@takeout/domain/listing/menu-item';
import type { MenuTextItem } from '@takeout/domain/text/menu-text';
import type { ReactNode } from 'react';
import { ListItem } from '../../../ui/list-item';
import { useIsNarrow } from '../../../ui/use-is-narrow';

interface MenuItemRowProps {
  item: MenuTextItem;
  isDimmed?: boolean;
  onPress?: () => void;
}

export function MenuItemRow({ item, isDimmed = false, onPress }: MenuItemRowProps): ReactNode {
  const isNarrow = useIsNarrow();
  const price = formatPrice(item.priceYen);
  return (
    <ListItem
      title={item.name}
      subtitle={isNarrow ? [price, item.note].filter(Boolean).join(' · ') : item.note}
      value={isNarrow ? undefined : price}
      color={isDimmed ? 'secondaryText' : undefined}
      onPress={onPress}
    />
  );
}
