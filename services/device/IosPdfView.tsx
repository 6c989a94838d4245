import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import type { FileViewProps } from '../files/FileServices';

/** WKWebView renders a local PDF with paging and zoom. It stays below the lock screen, unlike Quick Look. */
export function IosPdfView({ uri, title, onError }: FileViewProps): ReactNode {
  return (
    <WebView
      aria-label={title}
      source={{ uri }}
      originWhitelist={['file://*']}
      allowingReadAccessToURL={uri}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      incognito
      onError={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
