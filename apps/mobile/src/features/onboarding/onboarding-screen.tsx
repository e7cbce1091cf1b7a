import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function OnboardingScreen(): ReactElement {
  return <Text>OnboardingScreen</Text>;
}
