import { memo, useEffect, useRef, type ReactNode } from 'react';
import type { SurfaceViewProps } from './surface';

export const SurfaceView = memo(function SurfaceView({ surface, label }: SurfaceViewProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    const listen = ({ source, data }: MessageEvent<string>) =>
      source === frame.current?.contentWindow && surface.receive(data);
    addEventListener('message', listen);
    const disconnect = surface.connect((message) =>
      frame.current?.contentWindow?.postMessage(message, location.origin),
    );
    return () => {
      removeEventListener('message', listen);
      disconnect();
    };
  }, [surface]);

  return (
    <iframe
      ref={frame}
      src="/surface/index.html"
      title={label}
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
    />
  );
});
