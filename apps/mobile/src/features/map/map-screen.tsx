import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function MapScreen(): ReactElement {
  return <Text>MapScreen</Text>;
}
