import { getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';

import { i18n, resolveLanguage } from '../../i18n/i18n';
import { useSettings } from './store';

/** The app's language for code outside React, which also runs when no screen has set it. */
export function getTranslator(): TFunction {
  const { language } = useSettings.getState();
  return i18n.getFixedT(
    language === 'system' ? resolveLanguage(getLocales()[0].languageCode) : language,
  );
}
