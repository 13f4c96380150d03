import { useEffect, useState } from 'react';
import type { ContentsEntry } from '@protocol';
import { bookSurface } from '@/platform/surface';

/** The open book's contents. Undefined while they load, and null when they can't be read. */
export function useContents(): ContentsEntry[] | null | undefined {
  const [contents, setContents] = useState<ContentsEntry[] | null>();
  useEffect(() => void bookSurface.call('contents', null).then(setContents, () => setContents(null)), []);
  return contents;
}
