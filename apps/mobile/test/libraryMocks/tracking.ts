import { NativeModules } from 'react-native';

import './expoWidgets';

// Only notifee's native half is replaced, so that its own validation runs on every call.
NativeModules.NotifeeApiModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(async () => undefined),
  cancelNotification: jest.fn(async () => undefined),
  cancelTriggerNotification: jest.fn(async () => undefined),
  createChannel: jest.fn(async () => undefined),
  createTriggerNotification: jest.fn(async () => undefined),
  displayNotification: jest.fn(async () => undefined),
  getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1, android: { alarm: 1 } })),
  getTriggerNotificationIds: jest.fn(async () => []),
};
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
