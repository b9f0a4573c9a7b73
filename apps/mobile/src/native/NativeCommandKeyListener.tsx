import { useKeyEventListener } from 'expo-key-event';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import type { CommandKeyListenerProps } from '../services/system';

export function NativeCommandKeyListener({ onKey }: CommandKeyListenerProps): null {
  const { startListening, stopListening } = useKeyEventListener(
    ({ key, metaKey, ctrlKey }) => {
      if (metaKey || ctrlKey) onKey(key.replace(/^(Key|Digit)/, '').toLowerCase());
    },
    { captureModifiers: true, preventReload: true },
  );
  // A text field takes the key focus from the library's view, which only a restart gives back.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      stopListening();
      startListening();
    });
    return () => subscription.remove();
  }, [startListening, stopListening]);
  return null;
}
