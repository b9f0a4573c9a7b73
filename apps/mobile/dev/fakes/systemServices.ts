import { useEffect } from 'react';

import type { CommandKeyListenerProps, SystemServices } from '../../src/services/system';

function BrowserCommandKeyListener({ onKey }: CommandKeyListenerProps): null {
  useEffect(() => {
    if (typeof document === 'undefined') return;
    const handleKeyDown = (event: KeyboardEvent): void => {
      if ((event.metaKey || event.ctrlKey) && onKey(event.key.toLowerCase()))
        event.preventDefault();
    };
    // Text fields stop the event from bubbling.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [onKey]);
  return null;
}

export function createFakeSystemServices(): SystemServices {
  return {
    CommandKeyListener: BrowserCommandKeyListener,
    // A browser has no assistant, launcher or home screen.
    shortcuts: {
      acceptsStations: false,
      setStations: async () => undefined,
      setShortcuts: async () => undefined,
      subscribe: () => () => undefined,
    },
    widgets: null,
  };
}
