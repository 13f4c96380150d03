import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { createSurfaceEnd } from '@protocol';
import { device } from '../phone/device';

/** Speaks the real protocol, and answers each call from `device.surface`, or with null. */
export function WebView({ ref, ...props }) {
  const latest = useRef(props);
  const receive = useRef(null);
  useEffect(() => {
    latest.current = props;
  });

  const load = () => {
    receive.current = createSurfaceEnd(
      (data) => latest.current.onMessage({ nativeEvent: { data } }),
      (emit) => new Proxy({}, { get: (_, name) => (input) => device.surface[name]?.(input, emit) ?? null }),
    );
  };
  useEffect(load, []);
  useImperativeHandle(ref, () => ({
    postMessage: (text) => receive.current(text),
    reload: load,
    requestFocus() {},
  }));
  return <View testID="webview" {...props} />;
}
