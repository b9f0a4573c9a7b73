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
  credit: 'Data from the Ministry of Transportation’s TDX platform',
};
