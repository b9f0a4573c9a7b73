import '../../test/libraryMocks/freeway';

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createNativeFreewayServices } from './freewayServices';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(undefined),
  deactivateKeepAwake: jest.fn().mockResolvedValue(undefined),
}));

test('releasing the screen deactivates the tag that was activated', () => {
  const release = createNativeFreewayServices().keepScreenOn();

  release();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('driving');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('driving');
});
