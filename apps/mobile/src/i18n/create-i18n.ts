import type { Locale } from '@takeout/domain/account/user';
import { createInstance, type i18n, type ResourceLanguage } from 'i18next';
import { STRINGS_BY_NAMESPACE } from './resources';

function getResources(locale: Locale): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(STRINGS_BY_NAMESPACE).map(([name, strings]) => [name, strings[locale]]),
  );
}

/**
 * Hermes has no `Intl.PluralRules`, so i18next selects `_one` for a count of 1 in every language.
 * Japanese strings therefore define both `_one` and `_other`.
 */
export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: false,
    defaultNS: 'common',
    resources: { en: getResources('en'), ja: getResources('ja') },
    initAsync: false,
    showSupportNotice: false,
    // React Native renders strings as text, so HTML escaping would show as "&amp;".
    interpolation: { escapeValue: false },
  });
  return instance;
}
