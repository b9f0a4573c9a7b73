/** Shared by the Live Activity and the home-screen widgets. */
jest.mock('expo-widgets', () => ({
  areActivitiesEnabled: jest.fn(() => true),
  createLiveActivity: jest.fn(() => ({ start: jest.fn(), getInstances: jest.fn(() => []) })),
  createWidget: jest.fn(() => ({
    reload: jest.fn(),
    updateSnapshot: jest.fn(),
    updateTimeline: jest.fn(),
    setConfigurationParameterEnum: jest.fn(),
  })),
}));
