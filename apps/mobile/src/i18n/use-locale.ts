import type { Locale } from '@takeout/domain/account/user';
import { useTranslation } from 'react-i18next';

export function useLocale(): Locale {
  return useTranslation().i18n.language === 'ja' ? 'ja' : 'en';
}
