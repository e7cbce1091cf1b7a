import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type {
  Alerts,
  ConfirmOptions,
  HapticEffect,
  Haptics,
  LinkingService,
  ShareContent,
  ShareService,
  Toast,
} from '../src/services/interaction';
import { createEmitter } from './emitter';

export function createFakeToast(): Toast & { messages: string[] } {
  const messages: string[] = [];
  return { messages, show: (message) => void messages.push(message) };
}

export function createFakeHaptics(): Haptics & { effects: HapticEffect[] } {
  const effects: HapticEffect[] = [];
  return { effects, play: (effect) => void effects.push(effect) };
}

export function createFakeShare(): ShareService & { contents: ShareContent[] } {
  const contents: ShareContent[] = [];
  return { contents, share: async (content) => void contents.push(content) };
}

export interface FakeDialog extends ConfirmOptions {
  answer(isConfirmed: boolean): void;
}

export interface FakeAlerts extends Alerts {
  /** The dialog that is waiting for an answer. */
  openDialog: FakeDialog | null;
}

export function createFakeAlerts(): FakeAlerts {
  const alerts: FakeAlerts = {
    openDialog: null,
    confirm: (options) =>
      new Promise((resolve) => {
        alerts.openDialog = {
          ...options,
          answer(isConfirmed) {
            alerts.openDialog = null;
            resolve(isConfirmed);
          },
        };
      }),
  };
  return alerts;
}

export const FAKE_SETTINGS_URL = 'app-settings:';

export interface FakeLinking extends LinkingService {
  /** Includes `FAKE_SETTINGS_URL` for each call of `openSettings`. */
  openedUrls: string[];
  destinations: Coordinates[];
  /** Delivers a deep link to the running app. */
  emitUrl(url: string): void;
}

export function createFakeLinking(initialUrl: string | null = null): FakeLinking {
  const openedUrls: string[] = [];
  const destinations: Coordinates[] = [];
  const urls = createEmitter<string>();
  return {
    openedUrls,
    destinations,
    openUrl: async (url) => void openedUrls.push(url),
    openDirections: async ({ lat, lng }) => void destinations.push({ lat, lng }),
    openSettings: async () => void openedUrls.push(FAKE_SETTINGS_URL),
    getInitialUrl: async () => initialUrl,
    subscribe: urls.subscribe,
    emitUrl: urls.emit,
  };
}
