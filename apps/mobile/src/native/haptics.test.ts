import * as ExpoHaptics from 'expo-haptics';

import { nativeHaptics } from './haptics';

jest.mock('expo-haptics');

test('success plays the success notification', () => {
  jest.mocked(ExpoHaptics.notificationAsync).mockResolvedValue();

  nativeHaptics.play('success');

  expect(ExpoHaptics.notificationAsync).toHaveBeenCalledWith('success');
});
