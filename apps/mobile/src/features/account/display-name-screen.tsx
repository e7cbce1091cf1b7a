import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function DisplayNameScreen(): ReactElement {
  return <Text>DisplayNameScreen</Text>;
}
