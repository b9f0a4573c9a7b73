import type { settings as source } from '../zh-Hant/settings';

export const settings: typeof source = {
  title: 'Settings',
  appearance: 'Appearance',
  language: 'Language',
  theme: 'Theme',
  textSize: 'Text size',
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  languages: {
    system: 'System',
    'zh-Hant': '繁體中文',
    en: 'English',
  },
  tablet: {
    noSelection: 'Choose something on the left to see it here',
    keyboardHint: 'With a keyboard: ⌘F searches and ⌘1–5 switch tabs. Ctrl works too.',
  },
  credit: 'Data from the Ministry of Transportation’s TDX platform',
};
