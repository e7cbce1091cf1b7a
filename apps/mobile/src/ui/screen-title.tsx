import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { SPACING } from './theme/tokens';

interface ScreenTitleProps {
  title: string;
  trailing?: ReactNode;
}

/** The large title of a tab. */
export function ScreenTitle({ title, trailing }: ScreenTitleProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="title" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});
