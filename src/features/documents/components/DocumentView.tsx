import { useMemo, useState, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { composeDocument, type DocumentSource } from '../domain/composeDocument';

// An address outside this list would open in another app without asking the handler below.
const ANY_ORIGIN = ['*'];
// Android takes only an array, and iOS warns whenever it is a new one.
const NO_DETECTORS: ['none'] = ['none'];

/** The same HTML that is printed, since Android's web view cannot show a PDF. */
export function DocumentView(props: { source: DocumentSource; slack?: number }): ReactElement {
  const { source, slack } = props;
  const page = useMemo(() => ({ html: composeDocument(source, slack).html }), [source, slack]);
  const [crashes, setCrashes] = useState(0);
  const remount = (): void => setCrashes(crashes + 1);
  return (
    <WebView
      key={crashes}
      accessibilityLabel="PDF pages"
      source={page}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      javaScriptEnabled={false}
      setSupportMultipleWindows={false}
      dataDetectorTypes={NO_DETECTORS}
      incognito
      textZoom={100}
      onRenderProcessGone={remount}
      onContentProcessDidTerminate={remount}
    />
  );
}
