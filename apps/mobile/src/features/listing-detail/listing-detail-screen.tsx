import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ListingDetailScreen(): ReactElement {
  return <Text>ListingDetailScreen</Text>;
}
