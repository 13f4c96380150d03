import { useEffect, useState } from 'react';
import { files, onFileChange } from '@/platform/files';

/** The URL of one of the app's files. It follows the file as it arrives or goes. */
export function useFileUrl(path: string | null): string | null {
  const [found, setFound] = useState<{ path: string; url: string | null }>();
  useEffect(() => {
    if (!path) return;
    let wanted = true;
    const look = () => void files.url(path).then((url) => wanted && setFound({ path, url }));
    look();
    const stop = onFileChange((changed) => changed === path && look());
    return () => {
      wanted = false;
      stop();
    };
  }, [path]);
  return found?.path === path ? found.url : null;
}
