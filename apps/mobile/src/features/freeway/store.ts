import { createPersistedStore } from '../../storage/persistedStore';

export const useDrive = createPersistedStore<{ drive: { id: string } | null }>({
  name: 'drive',
  version: 1,
  initialState: { drive: null },
});
