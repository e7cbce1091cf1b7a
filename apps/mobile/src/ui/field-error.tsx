import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { SPACING } from './theme/tokens';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);

  if (message === undefined) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <View style={styles.icon}>
        <Icon name="error-fill" size={16} color="error" />
      </View>
      <Text variant="meta" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  icon: { paddingTop: 3 },
  message: { flex: 1 },
});
