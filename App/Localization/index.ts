import { createInstance } from 'i18next';
import { findBestLanguageTag } from 'react-native-localize';

import { de } from './de';
import { en } from './en';

export const LANGUAGES = ['de', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Namespace = keyof typeof de;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof de;
  }
}

export function getDeviceLanguage(): Language {
  return findBestLanguageTag(LANGUAGES)?.languageTag ?? 'de';
}

export const i18n = createInstance();

i18n.init({
  resources: { de, en },
  lng: getDeviceLanguage(),
  fallbackLng: 'de',
  defaultNS: 'common',
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});
