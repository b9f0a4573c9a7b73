import './expoWidgets';

jest.mock('expo-key-event', () => {
  const controls = { startListening: jest.fn(), stopListening: jest.fn() };
  return { useKeyEventListener: jest.fn(() => controls) };
});
jest.mock('expo-app-intents', () => ({
  addAppIntentListener: jest.fn(() => ({ remove: jest.fn() })),
  clearPendingInvocationsAsync: jest.fn(async () => undefined),
  getPendingInvocationsAsync: jest.fn(async () => []),
  isAvailable: () => jest.requireActual('react-native').Platform.OS === 'ios',
  setEntityCatalogAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-quick-actions', () => ({
  __esModule: true,
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  initial: undefined,
  maxCount: 8,
  setItems: jest.fn(async () => undefined),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => undefined),
}));
