import { outsideFile } from '../file-picker/outside-file.web';
import { droppedFiles } from './dropped.web';
import type { WatchIncomingFiles } from './types';

declare global {
  /** An installed app gets the files that were opened in the file manager from here. */
  var launchQueue:
    | { setConsumer(consume: (launch: { files: FileSystemFileHandle[]; targetURL?: string }) => void): void }
    | undefined;
}

export const watchIncomingFiles: WatchIncomingFiles = ({ receive, hover, startFocus }) => {
  const watching = new AbortController();
  const on = (name: 'dragover' | 'dragleave' | 'drop', act: (event: DragEvent) => void) =>
    addEventListener(
      name,
      (event) => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        act(event);
      },
      { signal: watching.signal },
    );
  on('dragover', () => hover(true));
  on('dragleave', (event) => event.relatedTarget === null && hover(false));
  on('drop', (event) => {
    hover(false);
    if (event.dataTransfer) void droppedFiles(event.dataTransfer).then(receive);
  });
  globalThis.launchQueue?.setConsumer(async ({ files, targetURL }) => {
    if (targetURL && new URL(targetURL).pathname === '/focus') startFocus();
    await receive(await Promise.all(files.map(async (file) => outsideFile(await file.getFile()))));
  });
  return () => watching.abort();
};
