import { QueryClientProvider } from '@tanstack/react-query';
import { Provider as JotaiProvider } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../services/services-context';
import { loadAppState, type AppState } from './app-state';
import { AppStateContext } from './app-state-context';
import { startAppState } from './start-app-state';

/** Renders nothing until the device's storage is loaded, so persisted atoms read synchronously. */
export function AppStateProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [appState, setAppState] = useState<AppState | null>(null);

  useEffect(() => {
    void loadAppState(services).then(setAppState);
  }, [services]);

  useEffect(() => (appState ? startAppState(appState, services) : undefined), [appState, services]);

  if (!appState) return null;
  return (
    <AppStateContext value={appState}>
      <JotaiProvider store={appState.store}>
        <QueryClientProvider client={appState.queryClient}>{children}</QueryClientProvider>
      </JotaiProvider>
    </AppStateContext>
  );
}
