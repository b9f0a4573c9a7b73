import { createPersistedStore } from '../../storage/persistedStore';

/** The last pair searched, since most riders ask for the same one again. */
export const useLastPair = createPersistedStore<{ origin?: string; destination?: string }>({
  name: 'stationPair',
  version: 1,
  initialState: {},
});
