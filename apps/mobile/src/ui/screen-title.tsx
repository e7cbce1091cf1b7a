import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { SPACING } from './theme/tokens';

/** The large title of a tab. */
export function ScreenTitle({ title }: { title: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="title" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});
