import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function OperatorDashboardScreen(): ReactElement {
  return <Text>OperatorDashboardScreen</Text>;
}
