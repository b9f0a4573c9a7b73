import type { Language } from '../../i18n/i18n';
import { createPersistedStore } from '../../storage/persistedStore';

export interface Settings {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  textScale: number;
}

export const useSettings = createPersistedStore<Settings>({
  name: 'settings',
  version: 1,
  initialState: { theme: 'system', language: 'system', textScale: 1 },
});
