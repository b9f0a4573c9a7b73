import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from '../services/tracking';
import { createCallQueue } from './callQueue';

export function createNativeSpeech(): Speech {
  const enqueue = createCallQueue('speech');
  // iOS speaks in the background only in an active playback session, which lowers other audio.
  const needsAudioSession = Platform.OS === 'ios';
  let utteranceCount = 0;
  const finishUtterance = (): void =>
    enqueue(async () => {
      utteranceCount -= 1;
      if (needsAudioSession && utteranceCount === 0) await setIsAudioActiveAsync(false);
    });
  return {
    speak: (text, language) =>
      enqueue(async () => {
        if (needsAudioSession) {
          await setAudioModeAsync({
            playsInSilentMode: true,
            shouldPlayInBackground: true,
            interruptionMode: 'duckOthers',
          });
          await setIsAudioActiveAsync(true);
        }
        utteranceCount += 1;
        ExpoSpeech.speak(text, {
          language,
          onDone: finishUtterance,
          onStopped: finishUtterance,
          onError: finishUtterance,
        });
      }),
  };
}
