import { defineScreen } from '../../navigation/screens';
import { AppearanceScreen } from './AppearanceScreen';
import { LanguageScreen } from './LanguageScreen';
import { MoreScreen } from './MoreScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    More: undefined;
    Appearance: undefined;
    Language: undefined;
  }
}

export const settingsScreens = [
  defineScreen('More', MoreScreen, { path: 'more' }),
  defineScreen('Appearance', AppearanceScreen, { path: 'settings/appearance' }),
  defineScreen('Language', LanguageScreen, { path: 'settings/language' }),
];
