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

  // A page may take the focus after a sheet has opened over it, and a modal's own trap does not see that.
  useEffect(() => {
    const takeBack = ({ target }: FocusEvent) => {
      if (target instanceof HTMLElement && target.closest('[aria-modal]'))
        setTimeout(() => document.activeElement === frame.current && target.focus());
    };
    addEventListener('focusout', takeBack);
    return () => removeEventListener('focusout', takeBack);
  }, []);

  return (
    <iframe
      ref={frame}
      src="/surface/index.html"
      title={label}
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
    />
  );
});
