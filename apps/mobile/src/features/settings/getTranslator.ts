import { getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';

import { i18n, resolveLanguage, type Language } from '../../i18n/i18n';
import { useSettings } from './store';

export function getLanguage(): Language {
  const { language } = useSettings.getState();
  return language === 'system' ? resolveLanguage(getLocales()[0].languageCode) : language;
}

/** Follows a change of the setting at once, before React has applied it. */
export function getTranslator(): TFunction {
  return i18n.getFixedT(getLanguage());
}
