import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlPreviewProps } from '../views';

/** The library opens a URL outside `originWhitelist` in another app without asking, so every origin must pass it. */
const ALL_ORIGINS = ['*'];

/** iOS also asks before it loads `html` itself, under this URL. */
function isInitialLoad({ url }: { url: string }): boolean {
  return url === 'about:blank';
}

/** Runs no script and follows no link. The Content-Security-Policy of `html` must forbid remote resources. */
export function NativeHtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactNode {
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ html }}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isInitialLoad}
      setSupportMultipleWindows={false}
      dataDetectorTypes={['none']}
      allowsLinkPreview={false}
      cacheEnabled={false}
      contentMode="mobile"
      nestedScrollEnabled
    />
  );
}
