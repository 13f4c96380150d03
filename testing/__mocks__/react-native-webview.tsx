import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { AppState, Platform, View } from 'react-native';
import type * as Real from 'react-native-webview';
import { createSurfaceEnd, type CallName, type Handlers } from '@protocol';
import { device, deviceState } from '../phone/device';
import type { StandIn } from '../phone/stand-in';
import { defaultAnswers } from '../phone/surface';

export const webView = deviceState(() => ({ showsSystemMenu: true }));

type Props = Real.WebViewProps & { ref: Ref<StandIn<Real.WebView>> };

/** Speaks the real protocol, and answers each call from `device.surface`, or else as an ordinary book would. */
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
          get: (_, name: CallName) => (input: never) =>
            (device.surface[name] ?? defaultAnswers[name])?.(input, emit) ?? null,
        }),
    );
    latest.current.onLoadEnd?.({} as never);
  };
  useEffect(load, []);

  // Android runs no command on a view while the app is not in front, and all of them when it comes back.
  const held = useRef<string[]>([]);
  const deliver = () => {
    if (Platform.OS === 'android' && AppState.currentState === 'background') return;
    held.current.splice(0).forEach((text) => receive.current?.(text));
  };
  useEffect(() => {
    const subscription = AppState.addEventListener('change', deliver);
    return () => subscription.remove();
  }, []);
  useImperativeHandle(ref, () => ({
    postMessage(text) {
      held.current.push(text);
      deliver();
    },
    reload: load,
    requestFocus() {},
  }));
  return <View testID="webview" {...(props as object)} />;
}
