import { createAppEnd, type AppEnd } from '@protocol';

/** The app's end of one surface. A `SurfaceView` gives it a page to talk to. */
export interface Surface extends AppEnd {
  /** Returns the way to disconnect. */
  connect(send: (message: string) => void): () => void;
}

export interface SurfaceViewProps {
  surface: Surface;
  /** Names it for screen readers. */
  label: string;
  /** An iPhone could not set the surface up, as when its storage is full. It tries again when the app comes back. */
  onFailure?(error: unknown): void;
}

export function createSurface(): Surface {
  let send: ((message: string) => void) | null = null;
  const end = createAppEnd((message) => send?.(message));
  return {
    ...end,
    connect(sender) {
      send = sender;
      return () => {
        send = null;
        end.reset();
      };
    },
  };
}

/** Reads and imports books. The reader keeps it mounted for as long as the app runs, so that it is always warm. */
export const bookSurface = createSurface();
