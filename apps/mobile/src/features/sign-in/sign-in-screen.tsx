import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function SignInScreen(): ReactElement {
  return <Text>SignInScreen</Text>;
}
