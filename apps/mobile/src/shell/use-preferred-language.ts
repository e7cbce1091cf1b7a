import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelectedLocale } from '../state/language';

/** Applies the language chosen in Account, or else the device's, before the first paint. */
export function usePreferredLanguage(): void {
  const { i18n } = useTranslation();
  const locale = useSelectedLocale();
  useLayoutEffect(() => {
    if (i18n.language !== locale) void i18n.changeLanguage(locale);
  }, [i18n, locale]);
}
