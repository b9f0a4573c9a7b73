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
  licenses: 'Open-source licences',
  about: {
    title: 'About and data sources',
    appName: 'Daohang 島航',
    version: 'Version {{version}}',
    tdx: {
      title: 'TDX transport data',
      body: 'Data from the Ministry of Transportation and Communications’ TDX platform, under the Open Government Data License.',
    },
    otherSources: {
      title: 'Other sources',
      body: 'Car crowding comes from Taipei Metro, and speed cameras from the National Police Agency.',
    },
    lag: {
      title: 'Data may lag',
      body: 'Official notices take precedence.',
    },
    tickets: {
      title: 'This app sells no tickets',
      body: 'Booking opens the operator’s own app or its store page.',
    },
  },
  privacy: {
    title: 'Privacy',
    accounts: {
      title: 'No account, no tracking',
      body: 'Daohang has no sign-in, no analytics and no ad network.',
    },
    history: {
      title: 'History stays on this phone',
      body: 'Trip history is never uploaded. You can delete one record or all of them at any time.',
    },
    location: {
      title: 'Location',
      body: 'Nearby stops, search and trip plans send your position to Daohang’s server, which neither stores nor logs it.',
    },
    maps: {
      title: 'Maps and cameras',
      body: 'Maps load from Google, and camera feeds from the road authority. Each sees your IP address and what you view.',
    },
    payments: {
      title: 'Payments',
      body: 'Your app store handles subscriptions. Daohang never sees your payment details.',
    },
  },
};
