jest.mock('expo-key-event', () => {
  const controls = { startListening: jest.fn(), stopListening: jest.fn() };
  return { useKeyEventListener: jest.fn(() => controls) };
});
