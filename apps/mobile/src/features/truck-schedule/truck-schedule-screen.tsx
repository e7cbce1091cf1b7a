import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function TruckScheduleScreen(): ReactElement {
  return <Text>TruckScheduleScreen</Text>;
}
