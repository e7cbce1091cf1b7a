import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ReportListingScreen(): ReactElement {
  return <Text>ReportListingScreen</Text>;
}
