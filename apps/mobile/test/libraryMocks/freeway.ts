jest.mock('react-native-webview', () => ({ WebView: () => null }));
