import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';

const JAPANESE_CLAUSE_PATTERN = /[^、。]+[、。]*/g;

/** Wraps Japanese at its punctuation, because the platform would break a line inside a word. */
export function CenteredMessage({ message }: { message: string }): ReactNode {
  return (
    <View accessible style={styles.clauses}>
      {message.match(JAPANESE_CLAUSE_PATTERN)?.map((clause, index) => (
        <Text key={index} color="secondaryText" align="center" style={styles.clause}>
          {clause}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  clauses: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  clause: { flexShrink: 1 },
});
