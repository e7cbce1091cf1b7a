import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function EcoBoxPassScreen(): ReactElement {
  return <Text>EcoBoxPassScreen</Text>;
}
