import type { AppStateService, NetworkService } from '@takeout/mobile/src/services/device';
import type { Unsubscribe } from '@takeout/mobile/src/services/subscription';

function subscribeToWindow(eventTypes: string[], listener: () => void): Unsubscribe {
  const controller = new AbortController();
  for (const type of eventTypes) addEventListener(type, listener, { signal: controller.signal });
  return () => controller.abort();
}

export const browserNetwork: NetworkService = {
  getIsConnected: async () => navigator.onLine,
  subscribe: (listener) =>
    subscribeToWindow(['online', 'offline'], () => listener(navigator.onLine)),
};

export const browserAppState: AppStateService = {
  subscribe: (listener) =>
    subscribeToWindow(['visibilitychange'], () => listener(!document.hidden)),
};
