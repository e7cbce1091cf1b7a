import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function StopEditorScreen(): ReactElement {
  return <Text>StopEditorScreen</Text>;
}
