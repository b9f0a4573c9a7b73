import type { ComponentType } from 'react';

export interface CommandKeyListenerProps {
  /** Receives the lower-case letter or digit pressed with ⌘ or Ctrl; returns whether it was used. */
  onKey: (key: string) => boolean;
}

export interface SystemServices {
  CommandKeyListener: ComponentType<CommandKeyListenerProps>;
}
