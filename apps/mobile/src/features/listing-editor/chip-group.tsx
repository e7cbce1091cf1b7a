import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldLabel } from '../../ui/field-label';
import { SPACING } from '../../ui/theme/tokens';

export function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.group}>
      <FieldLabel text={label} />
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
