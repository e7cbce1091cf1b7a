import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ListingEditorScreen(): ReactElement {
  return <Text>ListingEditorScreen</Text>;
}
