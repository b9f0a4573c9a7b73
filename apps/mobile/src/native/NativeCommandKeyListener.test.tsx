import '../../test/libraryMocks/system';

import { render } from '@testing-library/react-native';
import { useKeyEventListener } from 'expo-key-event';
import { Keyboard } from 'react-native';

import { NativeCommandKeyListener } from './NativeCommandKeyListener';

test.each([
  [{ key: 'KeyF', metaKey: true }, [['f']]],
  [{ key: 'Digit3', ctrlKey: true }, [['3']]],
  [{ key: 'KeyF' }, []],
])('the event %j reports %j', async (event, expectedCalls) => {
  const onKey = jest.fn();
  await render(<NativeCommandKeyListener onKey={onKey} />);

  jest.mocked(useKeyEventListener).mock.lastCall[0](event);

  expect(onKey.mock.calls).toEqual(expectedCalls);
});

test('listening restarts after text entry', async () => {
  const addListener = jest.spyOn(Keyboard, 'addListener');
  await render(<NativeCommandKeyListener onKey={jest.fn()} />);

  addListener.mock.lastCall[1]();

  const [{ value: controls }] = jest.mocked(useKeyEventListener).mock.results;
  expect(controls.startListening).toHaveBeenCalledTimes(1);
});
