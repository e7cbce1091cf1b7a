import type { ComponentProps, ReactNode } from 'react';
import { Icon } from './icon';
import { ListItem } from './list-item';

/** A row that leaves the app for a web page. */
export function LinkItem(props: ComponentProps<typeof ListItem>): ReactNode {
  const trailing = <Icon name="open_in_new" size={20} color="secondaryText" />;
  return <ListItem trailing={trailing} hasChevron={false} {...props} />;
}
