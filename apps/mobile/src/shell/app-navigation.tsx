import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { RootStackParamList } from '../services/navigation-types';
import { useServices } from '../services/services-context';
import { useOnboarding } from '../state/location/onboarding';
import { useLocationTracking } from '../state/location/use-location-tracking';
import { useTheme } from '../ui/theme/theme-provider';
import type { Theme } from '../ui/theme/themes';
import { RootNavigator } from './root-navigator';
import { useDeepLinks } from './use-deep-links';
import { usePreferredLanguage } from './use-preferred-language';

/** The navigators paint these colours behind a screen during a transition. */
function toNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, card: colors.surface },
  };
}

export function AppNavigation({ initialState }: { initialState?: InitialState }): ReactNode {
  const { splashScreen } = useServices();
  const theme = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const { isComplete: isOnboarded } = useOnboarding();

  usePreferredLanguage();
  useLocationTracking();
  useDeepLinks(navigationRef, isReady && isOnboarded);

  function handleReady(): void {
    setIsReady(true);
    splashScreen.hide();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={toNavigationTheme(theme)}
      initialState={initialState}
      onReady={handleReady}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
