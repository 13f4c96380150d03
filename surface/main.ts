import { createSurfaceEnd } from '@protocol';
import { createCardHandlers } from './cards';
import { importHandlers } from './import';
import { createFileHandlers } from './open-file';
import { createReadingHandlers } from './reading/stage';

declare global {
  var ReactNativeWebView: { postMessage(message: string): void } | undefined;
}

const phone = globalThis.ReactNativeWebView;

const receive = createSurfaceEnd(
  (message) => (phone ? phone.postMessage(message) : parent.postMessage(message, location.origin)),
  (emit) => ({
    ...importHandlers,
    ...createFileHandlers(emit),
    ...createReadingHandlers(emit),
    ...createCardHandlers(emit),
  }),
);

// A WebView's messages have no source. Android sends them to the document, which the capture phase covers.
addEventListener(
  'message',
  (event: MessageEvent<string>) => {
    if (phone ? event.source === null : event.source === parent && event.origin === location.origin)
      void receive(event.data);
  },
  { capture: true },
);
