import { defineScreen } from '../../navigation/screens';
import type { Shortcut } from '../../services/system';
import { ShortcutEditorScreen } from './ShortcutEditorScreen';
import { ShortcutsScreen } from './ShortcutsScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Shortcuts: undefined;
    ShortcutEditor: Shortcut;
  }
}

export const shortcutsScreens = [
  defineScreen('Shortcuts', ShortcutsScreen, { path: 'shortcuts' }),
  defineScreen('ShortcutEditor', ShortcutEditorScreen, { hidesTabBar: true }),
];
