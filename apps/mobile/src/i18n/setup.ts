import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Hermes has no Intl.PluralRules. i18next then uses one/other, which is right for English.
void createInstance()
  .use(initReactI18next)
  .init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native shows text as text.
    interpolation: { escapeValue: false },
  });
