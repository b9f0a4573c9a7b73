import type { ScreenDefinition } from '../../navigation/screens';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Shortcuts: undefined;
  }
}

export const shortcutsScreens: ScreenDefinition[] = [];
