import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function PhotoViewerScreen(): ReactElement {
  return <Text>PhotoViewerScreen</Text>;
}
