import { localeSchema, type Locale } from '@takeout/domain/account/user';
import { useAtomValue } from 'jotai';
import { useServices } from '../services/services-context';
import { createPersistedAtom } from './storage/persisted-atom';

/** Null follows the device. */
export const preferredLocaleAtom = createPersistedAtom({
  key: 'preferredLocale',
  schema: localeSchema.nullable(),
  defaultValue: null,
});

/** The language that the shell gives to i18n. Screens read it back with `useLocale`. */
export function useSelectedLocale(): Locale {
  const { deviceLocale } = useServices();
  return useAtomValue(preferredLocaleAtom) ?? deviceLocale.getLocale();
}
