// Hermes has no Intl.PluralRules, without which i18next selects the wrong Arabic plural form.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { isolateText } from '../utils/bidi';
import ar from './locales/ar.json';
import en from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

export const resources = { en: { translation: en }, ar: { translation: ar } };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  supportedLngs: LANGUAGES,
  initAsync: false,
  interpolation: {
    // React needs no HTML escaping, but a name in the other script would reorder its sentence.
    escape: (value): string => isolateText(value, i18n.dir()),
  },
});
