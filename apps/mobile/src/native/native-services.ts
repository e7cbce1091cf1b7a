import { systemClock } from '@takeout/domain/time/clock';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createPlaceServices } from '../services/api/place-services';
import type { Services } from '../services/services';
import { nativeAlerts } from './alerts';
import { getApiUrl } from './api-url';
import { nativeAppState } from './app-state';
import { createNativeDatabase } from './database';
import { AndroidDateTimePicker } from './date-time-picker/android-date-time-picker';
import { IosDateTimePicker } from './date-time-picker/ios-date-time-picker';
import { nativeDeviceLocale } from './device-locale';
import { nativeHaptics } from './haptics';
import { nativeImagePicker } from './image-picker';
import { nativeLinking } from './linking';
import { nativeLocation } from './location';
import { NativeMapView } from './map/native-map-view';
import { nativeNetwork } from './network';
import { nativeSecureStorage } from './secure-storage';
import { nativeShare } from './share';
import { nativeToast } from './toast';

export function createNativeServices(): Services {
  const apiUrl = getApiUrl(process.env.EXPO_PUBLIC_API_URL);
  return {
    clock: systemClock,
    createId: randomUUID,
    apiUrl,
    fetch,
    ...createPlaceServices({ apiUrl, fetch }),
    location: nativeLocation,
    secureStorage: nativeSecureStorage,
    database: createNativeDatabase(),
    network: nativeNetwork,
    appState: nativeAppState,
    splashScreen: { hide: SplashScreen.hide },
    imagePicker: nativeImagePicker,
    toast: nativeToast,
    haptics: nativeHaptics,
    share: nativeShare,
    alerts: nativeAlerts,
    linking: nativeLinking,
    deviceLocale: nativeDeviceLocale,
    SafeAreaProvider,
    MapView: NativeMapView,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
