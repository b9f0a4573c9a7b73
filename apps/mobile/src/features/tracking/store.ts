import { createPersistedStore } from '../../storage/persistedStore';

export const useActiveTrip = createPersistedStore<{ trip: object | null }>({
  name: 'trip',
  version: 1,
  initialState: { trip: null },
});
