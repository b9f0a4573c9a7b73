/** react-native-maps as host components that keep their props, with its commands recorded. */
export const mockMapCommands = { animateCamera: jest.fn(), animateMarkerToCoordinate: jest.fn() };

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const createComponent = (testID: string) =>
    function MapComponent({ ref, ...props }: { ref?: unknown }) {
      useImperativeHandle(ref, () => mockMapCommands);
      return createElement('View', { testID, ...props });
    };
  return {
    __esModule: true,
    default: createComponent('google-map'),
    Marker: createComponent('google-marker'),
    Polyline: createComponent('google-polyline'),
    Circle: createComponent('google-circle'),
    PROVIDER_GOOGLE: 'google',
  };
});
