import { Children, Fragment, type ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card isPadded={false}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
