import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { CameraViewProps } from '../services/freeway';

// The stream loads in an image element, so a URL that serves a page cannot run or navigate.
const PAGE = {
  html: `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<body style="margin: 0; background: black">
<img style="display: block; width: 100vw; height: 100vh; object-fit: contain">
</body>`,
};

/** An MJPEG stream never finishes loading, so the script polls for its first frame instead. */
function buildScript(url: string): string {
  return `
    var image = document.images[0];
    var timer = setInterval(function () {
      if (image.naturalWidth === 0) return;
      clearInterval(timer);
      window.ReactNativeWebView.postMessage('load');
    }, 100);
    image.onerror = function () { window.ReactNativeWebView.postMessage('error'); };
    image.src = ${JSON.stringify(url)};
    true;`;
}

export function NativeCameraView({ url, onLoad, onError }: CameraViewProps): ReactElement {
  return (
    <WebView
      source={PAGE}
      originWhitelist={['about:*']}
      injectedJavaScript={buildScript(url)}
      onMessage={({ nativeEvent }) => (nativeEvent.data === 'load' ? onLoad() : onError())}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      scrollEnabled={false}
    />
  );
}
