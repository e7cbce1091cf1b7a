import { systemClock } from '@takeout/domain/time/clock';
import { createFakeClock } from '@takeout/mobile/dev/fake-clock';
import { createFakeHaptics, createFakeLinking } from '@takeout/mobile/dev/fake-interaction';
import { createFakeLocation } from '@takeout/mobile/dev/fake-location';
import { FakeSafeAreaProvider } from '@takeout/mobile/dev/fake-safe-area-provider';
import { createPlaceServices } from '@takeout/mobile/src/services/api/place-services';
import type { LinkingService } from '@takeout/mobile/src/services/interaction';
import type { Fetch, Services } from '@takeout/mobile/src/services/services';
import { BrowserDateTimePicker } from './browser-date-time-picker';
import { openDialog } from './browser-dialog';
import { browserAppState, browserNetwork } from './browser-events';
import { browserImagePicker } from './browser-image-picker';
import { browserSecureStorage, createBrowserDatabase } from './browser-storage';
import { browserToast } from './browser-toast';
import { LeafletMapView } from './map/leaflet-map-view';
import type { RailNetwork } from './map/rail-network';
import type { PreviewOptions } from './preview-options';

const DEFAULT_API_URL =
  process.env.EXPO_PUBLIC_API_URL ||
  `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;

const browserFetch: Fetch = (url, init) => fetch(url, init);

/** Web pages open in a tab. What a phone hands to another app is named in a toast. */
function createBrowserLinking(initialUrl: string | undefined): LinkingService {
  return {
    ...createFakeLinking(initialUrl),
    async openUrl(url) {
      if (url.startsWith('http')) open(url, '_blank', 'noopener');
      else browserToast.show(`Opens ${url}`);
    },
    openDirections: async ({ lat, lng }) => browserToast.show(`Opens directions to ${lat}, ${lng}`),
    openSettings: async () => browserToast.show('Opens the system settings'),
  };
}

export async function createBrowserServices(options: PreviewOptions): Promise<Services> {
  const apiUrl = options.apiUrl ?? DEFAULT_API_URL;
  const browserLocale = navigator.language.startsWith('ja') ? 'ja' : 'en';
  const railNetwork: RailNetwork = await (await fetch('/rail-network.json')).json();
  return {
    clock: options.now ? createFakeClock(options.now) : systemClock,
    createId: () => crypto.randomUUID(),
    apiUrl,
    fetch: browserFetch,
    ...createPlaceServices({ apiUrl, fetch: browserFetch }),
    location: createFakeLocation({ permission: options.permission, position: options.position }),
    secureStorage: browserSecureStorage,
    database: await createBrowserDatabase(),
    network: browserNetwork,
    appState: browserAppState,
    splashScreen: { hide: () => document.body.classList.add('ready') },
    imagePicker: browserImagePicker,
    toast: browserToast,
    haptics: createFakeHaptics(),
    share: { share: async ({ title, url }) => browserToast.show(`Shares ${title} ${url}`) },
    alerts: { confirm: (dialog) => new Promise((resolve) => openDialog(dialog, resolve)) },
    linking: createBrowserLinking(options.link),
    deviceLocale: { getLocale: () => options.language ?? browserLocale },
    SafeAreaProvider: FakeSafeAreaProvider,
    MapView: (props) => <LeafletMapView {...props} railNetwork={railNetwork} />,
    DateTimePicker: BrowserDateTimePicker,
  };
}
