import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import {
  useEffect,
  useLayoutEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { usePersonalization } from '../features/premium/personalization';
import { useSettings } from '../features/settings/store';
import { i18n, resolveLanguage } from '../i18n/i18n';
import { createTheme } from '../theme/theme';

/** Applies the rider's theme, text size and language. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactElement {
  const settings = useSettings();
  const { colorTheme } = usePersonalization();
  const systemScheme = useColorScheme();
  const isDark = (settings.theme === 'system' ? systemScheme : settings.theme) === 'dark';
  const theme = useMemo(
    () => createTheme(isDark, settings.textScale, colorTheme),
    [isDark, settings.textScale, colorTheme],
  );
  const systemLanguage = resolveLanguage(useLocales()[0].languageCode);
  const language = settings.language === 'system' ? systemLanguage : settings.language;

  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  useEffect(() => void SystemUI.setBackgroundColorAsync(theme.colors.background), [theme]);
  return (
    <PaperProvider theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
