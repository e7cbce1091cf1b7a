import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function NearbyScreen(): ReactElement {
  return <Text>NearbyScreen</Text>;
}
