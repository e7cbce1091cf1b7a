import type { ReactNode } from 'react';
import { useOpenPage, type PagePath } from '../../state/use-open-page';
import { Icon, type IconName } from '../../ui/icon';
import { ListItem } from '../../ui/list-item';

interface PageItemProps {
  icon: IconName;
  title: string;
  path: PagePath;
}

/** A row that leaves the app for one of the server's web pages. */
export function PageItem({ icon, title, path }: PageItemProps): ReactNode {
  const openPage = useOpenPage();
  return (
    <ListItem
      icon={icon}
      title={title}
      trailing={<Icon name="open_in_new" size={20} color="secondaryText" />}
      hasChevron={false}
      onPress={() => openPage(path)}
    />
  );
}
