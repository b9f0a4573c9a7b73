import type { TFunction } from 'i18next';

import type { Speech } from '../../services/tracking';
import { createPersistedStore } from '../../storage/persistedStore';

export const useVoice = createPersistedStore({
  name: 'voice',
  version: 1,
  initialState: { isEnabled: false },
});

/** Speaks `text`, which is in the language of `t`, if the rider has turned the voice on. */
export function speakIfEnabled(speech: Speech, t: TFunction, text: string): void {
  if (!useVoice.getState().isEnabled) return;
  speech.speak(text, t('common.languageCode') === 'en' ? 'en-US' : 'zh-TW');
}
