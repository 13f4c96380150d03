/** Loading that also works from a file URL in a phone's WebView, where `fetch` and module scripts don't. */

export function loadBlob(url: string): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const fail = () => reject(new Error(`Could not load ${url}`));
    request.open('GET', url);
    request.responseType = 'blob';
    request.onload = () => (request.status < 400 ? resolve(request.response as Blob) : fail());
    request.onerror = fail;
    request.send();
  });
}

export async function startWorker(url: string): Promise<Worker> {
  return new Worker(URL.createObjectURL(new Blob([await loadBlob(url)], { type: 'text/javascript' })));
}

/** Gives the same promise each time, unless it failed. */
export function once<Value>(create: () => Promise<Value>): () => Promise<Value> {
  let promise: Promise<Value> | undefined;
  return () =>
    (promise ??= create().catch((error: unknown) => {
      promise = undefined;
      throw error;
    }));
}

/** The exports of `surface/<name>/lazy.ts`, which is bundled apart and loaded when first asked for. */
export function lazyScript<Exports>(name: string): () => Promise<Exports> {
  return once(async () => {
    await new Promise((onload, onerror) => {
      document.head.append(
        Object.assign(document.createElement('script'), { src: `${name}.js`, onload, onerror }),
      );
    });
    return Reflect.get(globalThis, `${name}Script`) as Exports;
  });
}

/** Lets input be handled before going on. */
export const pause = (ms = 0): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/** A hidden page draws no frames, so this waits no longer for one. */
const MAX_FRAME_WAIT_MS = 100;

/** Resolves just after the next frame has been drawn. */
export const painted = (): Promise<unknown> =>
  Promise.race([new Promise(requestAnimationFrame).then(() => pause(4)), pause(MAX_FRAME_WAIT_MS)]);
