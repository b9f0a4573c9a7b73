import { defineScreen } from '../../navigation/screens';
import { AboutScreen } from './AboutScreen';
import { AppearanceScreen } from './AppearanceScreen';
import { LanguageScreen } from './LanguageScreen';
import { LicensesScreen } from './LicensesScreen';
import { MoreScreen } from './MoreScreen';
import { PrivacyScreen } from './PrivacyScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    More: undefined;
    Appearance: undefined;
    Language: undefined;
    About: undefined;
    Privacy: undefined;
    Licenses: undefined;
  }
}

export const settingsScreens = [
  defineScreen('More', MoreScreen, { path: 'more' }),
  defineScreen('Appearance', AppearanceScreen, { path: 'settings/appearance' }),
  defineScreen('Language', LanguageScreen, { path: 'settings/language' }),
  defineScreen('About', AboutScreen, { path: 'about' }),
  defineScreen('Privacy', PrivacyScreen, { path: 'about/privacy' }),
  defineScreen('Licenses', LicensesScreen, { path: 'about/licenses' }),
];
