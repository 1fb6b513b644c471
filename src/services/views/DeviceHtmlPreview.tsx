import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { HtmlPreviewProps } from './deviceViews';

/** The URL that both platforms give a document loaded from a string. */
const DOCUMENT_URL = 'about:blank';

/** The document's viewport tag sets the width that is fitted to the screen. */
export function DeviceHtmlPreview({ html }: HtmlPreviewProps) {
  // The system may end the WebView's process, as while a mail app is open, leaving it blank.
  const [mountCount, setMountCount] = useState(0);
  const remountWebView = () => setMountCount((count) => count + 1);

  return (
    <WebView
      key={mountCount}
      accessibilityLabel="Report preview"
      // With a base URL, Android passes the HTML as a string and not as a URL, which it caps at 2 MB.
      source={{ html, baseUrl: DOCUMENT_URL }}
      javaScriptEnabled={false}
      // A URL outside the whitelist would open in the browser instead of reaching the handler.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === DOCUMENT_URL}
      setSupportMultipleWindows={false}
      dataDetectorTypes={['none']}
      allowsLinkPreview={false}
      // An iPad's default desktop mode ignores the document's viewport width.
      contentMode="mobile"
      textZoom={100}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
