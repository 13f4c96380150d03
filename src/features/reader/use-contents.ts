import { useEffect, useState } from 'react';
import type { ContentsEntry } from '@protocol';
import { bookSurface } from '@/platform/surface';

/** The open book's contents. Undefined while they load. */
export function useContents(): ContentsEntry[] | undefined {
  const [contents, setContents] = useState<ContentsEntry[]>();
  useEffect(() => void bookSurface.call('contents', null).then(setContents, console.error), []);
  return contents;
}
