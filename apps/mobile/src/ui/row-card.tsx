import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Card } from './card';
import { Divider } from './divider';
import { FieldLabel } from './field-label';

interface RowCardProps extends Pick<ViewProps, 'children' | 'onLayout' | 'role'> {
  label?: string;
}

/** A card that draws a divider between its rows. */
export function RowCard({ label, children, onLayout, role }: RowCardProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View onLayout={onLayout} style={styles.group}>
      {label !== undefined && <FieldLabel text={label} />}
      <Card role={role} isPadded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });
