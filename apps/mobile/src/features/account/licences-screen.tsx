import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function LicencesScreen(): ReactElement {
  return <Text>LicencesScreen</Text>;
}
