import type { InitialState } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { createI18n } from '../i18n/create-i18n';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/services-context';
import { AppStateProvider } from '../state/app-state-provider';
import { ThemeProvider } from '../ui/theme/theme-provider';
import { AppNavigation } from './app-navigation';
import { ErrorBoundary } from './error-boundary';

interface AppProps {
  services: Services;
  /** The screens to start on. Defaults to onboarding or Nearby. */
  initialNavigationState?: InitialState;
}

export function App({ services, initialNavigationState }: AppProps): ReactNode {
  const [i18n] = useState(() => createI18n(services.deviceLocale.getLocale()));
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <services.SafeAreaProvider>
          <KeyboardProvider>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <ErrorBoundary>
                  <AppStateProvider>
                    <AppNavigation initialState={initialNavigationState} />
                  </AppStateProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </I18nextProvider>
          </KeyboardProvider>
        </services.SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
