import { randomUUID } from 'node:crypto';
import type { Locale } from '@takeout/domain/account/user';
import { NOON, SHIBUYA } from '@takeout/domain/test/factories';
import initSqlJs from 'sql.js';
import { createFakeClock } from '../../dev/fake-clock';
import { FakeDateTimePicker } from '../../dev/fake-date-time-picker';
import {
  createFakeAppState,
  createFakeNetwork,
  createFakeSecureStorage,
} from '../../dev/fake-device';
import {
  createFakeGeocoder,
  createFakePlaceLookup,
  createFakeReverseGeocoder,
} from '../../dev/fake-geocoding';
import { createFakeImagePicker } from '../../dev/fake-image-picker';
import {
  createFakeAlerts,
  createFakeHaptics,
  createFakeLinking,
  createFakeShare,
  createFakeToast,
} from '../../dev/fake-interaction';
import { createFakeLocation, type FakeLocationOptions } from '../../dev/fake-location';
import { FakeMapView } from '../../dev/fake-map-view';
import { FakeSafeAreaProvider } from '../../dev/fake-safe-area-provider';
import { createSqlJsDatabase } from '../../dev/sql-js-database';
import type { Services } from '../../src/services/services';
import { createInMemoryServer } from '../in-memory-server/in-memory-server';

export interface FakeServiceOptions extends Partial<FakeLocationOptions> {
  now?: Date;
  /** The language of the device. */
  language?: Locale;
  /** The deep link that launches the app. */
  initialUrl?: string;
}

/** By default: noon on a Tuesday, at Shibuya with the permission granted, in English. */
export async function createFakeServices(options: FakeServiceOptions = {}) {
  const { now = NOON, language = 'en', initialUrl, ...locationOptions } = options;
  const clock = createFakeClock(now);
  const server = createInMemoryServer(clock);
  const services = {
    clock,
    createId: (): string => randomUUID(),
    apiUrl: server.apiUrl,
    fetch: server.fetch,
    location: createFakeLocation({ permission: 'granted', position: SHIBUYA, ...locationOptions }),
    secureStorage: createFakeSecureStorage(),
    database: createSqlJsDatabase(await initSqlJs()),
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    splashScreen: { hide: jest.fn() },
    imagePicker: createFakeImagePicker(),
    toast: createFakeToast(),
    haptics: createFakeHaptics(),
    share: createFakeShare(),
    alerts: createFakeAlerts(),
    linking: createFakeLinking(initialUrl),
    deviceLocale: { getLocale: () => language },
    geocoder: createFakeGeocoder(),
    reverseGeocoder: createFakeReverseGeocoder(),
    placeLookup: createFakePlaceLookup(),
    SafeAreaProvider: FakeSafeAreaProvider,
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
  } satisfies Services;
  return { services, server };
}

export type FakeEnvironment = Awaited<ReturnType<typeof createFakeServices>>;
