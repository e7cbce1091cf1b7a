import type { Clock } from '@takeout/domain/time/clock';
import type { ComponentType, PropsWithChildren } from 'react';
import type { DateTimePickerProps } from './date-time-picker';
import type {
  AppStateService,
  DeviceLocale,
  NetworkService,
  SecureStorage,
  SplashScreen,
} from './device';
import type { Geocoder, PlaceLookup, ReverseGeocoder } from './geocoding';
import type { ImagePicker } from './image-picker';
import type { Alerts, Haptics, LinkingService, ShareService, Toast } from './interaction';
import type { LocationService } from './location';
import type { MapViewProps } from './map-view';
import type { SqlDatabase } from './sql-database';

export type Fetch = (url: string, init?: RequestInit) => Promise<Response>;

/** Everything that the app needs from outside JavaScript. Only entry points construct it. */
export interface Services {
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  /** The origin of the API, without a trailing slash. */
  apiUrl: string;
  fetch: Fetch;
  location: LocationService;
  secureStorage: SecureStorage;
  database: SqlDatabase;
  network: NetworkService;
  appState: AppStateService;
  splashScreen: SplashScreen;
  imagePicker: ImagePicker;
  toast: Toast;
  haptics: Haptics;
  share: ShareService;
  alerts: Alerts;
  linking: LinkingService;
  deviceLocale: DeviceLocale;
  geocoder: Geocoder;
  reverseGeocoder: ReverseGeocoder;
  placeLookup: PlaceLookup;
  /** Provides the contexts of react-native-safe-area-context. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
