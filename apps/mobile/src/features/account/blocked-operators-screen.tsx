import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function BlockedOperatorsScreen(): ReactElement {
  return <Text>BlockedOperatorsScreen</Text>;
}
