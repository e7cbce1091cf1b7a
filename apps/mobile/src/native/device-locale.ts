import { localeSchema } from '@takeout/domain/account/user';
import { getLocales } from 'expo-localization';
import type { DeviceLocale } from '../services/device';

export const nativeDeviceLocale: DeviceLocale = {
  getLocale: () =>
    getLocales()
      .map(({ languageCode }) => localeSchema.safeParse(languageCode).data)
      .find((locale) => locale !== undefined) ?? 'en',
};
