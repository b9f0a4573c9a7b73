import type { ReactElement } from 'react';

export function SaveShortcutButton(_props: {
  defaultName: string;
  path: string;
}): ReactElement | null {
  return null;
}
