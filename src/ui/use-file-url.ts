import { useEffect, useState } from 'react';
import { files, onFileChange } from '@/platform/files';

/** The URL of one of the app's files. It follows the file as it arrives or goes. */
export function useFileUrl(path: string | null): string | null {
  const [found, setFound] = useState<{ path: string; url: string | null }>();
  useEffect(() => {
    if (!path) return;
    let wanted = true;
    // A picture that can't be read is shown as one that is not there.
    const look = () =>
      void files
        .url(path)
        .catch(() => null)
        .then((url) => wanted && setFound({ path, url }));
    look();
    const stop = onFileChange((changed) => changed === path && look());
    return () => {
      wanted = false;
      stop();
    };
  }, [path]);
  return found?.path === path ? found.url : null;
}
