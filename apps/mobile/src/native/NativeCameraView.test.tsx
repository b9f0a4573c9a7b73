import { render } from '@testing-library/react-native';
import { runInNewContext } from 'node:vm';
import { WebView } from 'react-native-webview';

import { NativeCameraView } from './NativeCameraView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

/** Runs the injected script against a stand-in for the page's image element. */
async function loadPage(url = 'https://example.com/stream') {
  const [onLoad, onError] = [jest.fn(), jest.fn()];
  await render(<NativeCameraView url={url} onLoad={onLoad} onError={onError} />);
  const { injectedJavaScript, onMessage } = jest.mocked(WebView).mock.lastCall[0];
  const image = { naturalWidth: 0 };
  runInNewContext(injectedJavaScript, {
    document: { images: [image] },
    window: { ReactNativeWebView: { postMessage: (data) => onMessage({ nativeEvent: { data } }) } },
    setInterval,
    clearInterval,
  });
  return { image, onLoad, onError };
}

test('a URL with quotes reaches the image unchanged', async () => {
  const url = 'https://example.com/?camera="1"&name=\'</script>`';

  expect((await loadPage(url)).image.src).toBe(url);
});

test('the first frame is reported once', async () => {
  const { image, onLoad } = await loadPage();

  image.naturalWidth = 352;
  jest.advanceTimersByTime(1000);

  expect(onLoad).toHaveBeenCalledTimes(1);
});

test('a failed stream is reported', async () => {
  const { image, onError } = await loadPage();

  image.onerror();

  expect(onError).toHaveBeenCalledTimes(1);
});
