import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function FavouritesScreen(): ReactElement {
  return <Text>FavouritesScreen</Text>;
}
