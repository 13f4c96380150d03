import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { watchAttention } from '../attention';
import { nativeFileReader } from './native-file-reader';
import { surfacePage, type SurfacePage } from './page';
import { serveFiles } from './serve-files';
import type { SurfaceViewProps } from './surface';

/**
 * An empty list keeps the system's menu off a selection, where the app shows its own. iOS takes the list only when it
 * changes, and its default is empty too (RNCWebView.mm), so the view has another until its page has loaded.
 */
const NO_MENU: typeof PLACEHOLDER_MENU = [];
const PLACEHOLDER_MENU = [{ key: 'loading', label: '' }];

export const SurfaceView = memo(function SurfaceView({
  surface,
  label,
  onFailure,
}: SurfaceViewProps): ReactNode {
  const view = useRef<WebView<object>>(null);
  const [page, setPage] = useState<SurfacePage>();
  const [life, setLife] = useState(0);
  const [loadedLife, setLoadedLife] = useState<number>();
  useEffect(() => {
    if (page) return;
    const load = () => void surfacePage().then(setPage, onFailure ?? console.error);
    load();
    return watchAttention((attended) => attended && load());
  }, [page, onFailure]);
  useEffect(() => surface.connect((message) => view.current?.postMessage(message)), [surface]);
  useEffect(() => serveFiles(surface, nativeFileReader), [surface]);
  if (!page) return null;

  // A WebView whose process the system has ended can't be used again.
  const restart = () => {
    surface.reset();
    setLife(life + 1);
  };
  return (
    <WebView<object>
      key={life}
      ref={view}
      accessibilityLabel={label}
      source={{ uri: page.uri }}
      onMessage={(event) => surface.receive(event.nativeEvent.data)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      // Whatever is not on this list would be handed to the system's browser, so the check below decides instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) =>
        /^about:(blank|srcdoc)$|^file:.*\/surface\/index\.html$/.test(url)
      }
      allowFileAccess
      allowFileAccessFromFileURLs
      allowingReadAccessToURL={page.readable}
      menuItems={loadedLife === life ? NO_MENU : PLACEHOLDER_MENU}
      onLoadEnd={() => setLoadedLife(life)}
      allowsLinkPreview={false}
      allowsInlineMediaPlayback
      setSupportMultipleWindows={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      bounces={false}
      overScrollMode="never"
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      style={styles.view}
    />
  );
});

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'transparent' } });
