import { defineScreen } from '../../navigation/screens';
import { PersonalizationScreen } from './PersonalizationScreen';
import { PremiumScreen } from './PremiumScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Premium: undefined;
    Personalization: undefined;
  }
}

export const premiumScreens = [
  defineScreen('Premium', PremiumScreen, { path: 'premium' }),
  defineScreen('Personalization', PersonalizationScreen, { path: 'settings/personalization' }),
];
