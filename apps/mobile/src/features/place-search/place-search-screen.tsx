import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function PlaceSearchScreen(): ReactElement {
  return <Text>PlaceSearchScreen</Text>;
}
