import type { Shortcut } from '../../services/system';
import { createPersistedStore } from '../../storage/persistedStore';

export const useShortcuts = createPersistedStore<{ shortcuts: Shortcut[] }>({
  name: 'shortcuts',
  version: 1,
  initialState: { shortcuts: [] },
});

export function findShortcut(path: string): Shortcut | undefined {
  return useShortcuts.getState().shortcuts.find((shortcut) => shortcut.path === path);
}

/** The assistant matches names without regard to case, so those must differ too. */
export function findNameError({ name, path }: Shortcut): 'empty' | 'duplicate' | undefined {
  if (name === '') return 'empty';
  const isDuplicate = useShortcuts
    .getState()
    .shortcuts.some(
      (other) => other.path !== path && other.name.toLowerCase() === name.toLowerCase(),
    );
  return isDuplicate ? 'duplicate' : undefined;
}

/** Adds `shortcut`, or renames the one with the same path. */
export function saveShortcut(shortcut: Shortcut): void {
  useShortcuts.setState(({ shortcuts }) => ({
    shortcuts: findShortcut(shortcut.path)
      ? shortcuts.map((other) => (other.path === shortcut.path ? shortcut : other))
      : [...shortcuts, shortcut],
  }));
}

export function removeShortcut(path: string): void {
  useShortcuts.setState(({ shortcuts }) => ({
    shortcuts: shortcuts.filter((shortcut) => shortcut.path !== path),
  }));
}
