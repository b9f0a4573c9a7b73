import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { zhHant } from './zh-Hant';

export type Language = 'zh-Hant' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof zhHant };
  }
}

export const i18n = createInstance({
  lng: 'zh-Hant',
  fallbackLng: 'zh-Hant',
  resources: { 'zh-Hant': { translation: zhHant }, en: { translation: en } },
  interpolation: { escapeValue: false },
  initAsync: false,
});
void i18n.use(initReactI18next).init();

/** Chinese for any Chinese locale, and English for the rest. */
export function resolveLanguage(languageCode: string | null | undefined): Language {
  return languageCode === 'zh' ? 'zh-Hant' : 'en';
}
