import { exportFile } from '../export-file';
import { safeFileName, type Export } from '../export-file/types';

export const saveMedia = (media: Export): Promise<boolean> => exportFile(media).then(() => true);

/** Where the browser can't share a file, or the tap is too long ago for it to allow that, the file is downloaded. */
export async function shareMedia(media: Export): Promise<void> {
  const files = [
    new File([await new Response(media.content).blob()], safeFileName(media.name), { type: media.type }),
  ];
  if (!('canShare' in navigator) || !navigator.canShare({ files })) return exportFile(media);
  await navigator
    .share({ files })
    .catch((error: Error) => (error.name === 'AbortError' ? undefined : exportFile(media)));
}
