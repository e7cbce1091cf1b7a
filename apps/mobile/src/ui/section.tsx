import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { SPACING } from './theme/tokens';

interface SectionProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps): ReactNode {
  return (
    <View>
      <View style={styles.header}>
        <Text variant="section" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginBottom: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
