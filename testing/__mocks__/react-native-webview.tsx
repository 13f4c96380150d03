import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Platform, View } from 'react-native';
import type * as Real from 'react-native-webview';
import { createSurfaceEnd, type Handlers } from '@protocol';
import { device, deviceState } from '../phone/device';
import type { StandIn } from '../phone/stand-in';

export const webView = deviceState(() => ({ showsSystemMenu: true }));

type Props = Real.WebViewProps & { ref: Ref<StandIn<Real.WebView>> };

/** Speaks the real protocol, and answers each call from `device.surface`, or with null. */
export function WebView({ ref, ...props }: Props): ReactNode {
  const latest = useRef<Real.WebViewProps>(props);
  const receive = useRef<(text: string) => unknown>(null);
  const menu = useRef('[]');
  useEffect(() => {
    latest.current = props;
    // iOS takes the list only when it changes, and starts from an empty one.
    const next = JSON.stringify(props.menuItems ?? []);
    if (next !== menu.current || (Platform.OS === 'android' && props.menuItems))
      Object.assign(webView, { showsSystemMenu: next !== '[]' });
    menu.current = next;
  });

  const load = () => {
    receive.current = createSurfaceEnd(
      (data) => latest.current.onMessage?.({ nativeEvent: { data } } as Real.WebViewMessageEvent),
      (emit) =>
        new Proxy({} as Handlers, {
          get: (_, name: string) => (input: never) => device.surface[name]?.(input, emit) ?? null,
        }),
    );
    latest.current.onLoadEnd?.({} as never);
  };
  useEffect(load, []);
  useImperativeHandle(ref, () => ({
    postMessage: (text) => void receive.current?.(text),
    reload: load,
    requestFocus() {},
  }));
  return <View testID="webview" {...(props as object)} />;
}
