import { useEffect, useState } from 'react';
import type { Edition } from '@/data/library/books';
import { fileOfEdition } from '@/data/sync/library-files';
import { SECOND_MS } from '@/domain/duration';
import { i18n } from '@/i18n';
import { files } from '@/platform/files';
import { asPause } from '@/sync/failure';
import { isSound } from '@/sync/receive';
import { localFiles } from './local-files';
import { reasonText } from './reason-text';
import { useSync } from './state';

type BookFile =
  | { state: 'looking' }
  | { state: 'here'; url: string }
  | { state: 'fetching'; share: number }
  | { state: 'missing'; message: string; retry(): void };

/** Once a book is open and can be repaired, its file is checked, unless that would keep the processor busy for long. */
const CHECK_AFTER_MS = 3 * SECOND_MS;
const MAX_CHECKED_BYTES = 30 * 1024 * 1024;

/**
 * A book's file, fetched from the reader's cloud if it is not on this device or is damaged there. `suspect` says that
 * it could not be read, so that it is checked at once.
 */
export function useBookFile({ id, format, fileBytes }: Edition, suspect = false): BookFile {
  const runner = useSync((state) => state.runner);
  const [file, setFile] = useState<BookFile>({ state: 'looking' });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const wanted = fileOfEdition({ id, format, fileBytes });
    let current = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const show = (next: BookFile) => current && setFile(next);
    const showMissing = (message: string) =>
      show({ state: 'missing', message, retry: () => setAttempt((count) => count + 1) });
    const explain = (error: unknown) => showMissing(reasonText(asPause(error)));

    async function fetchAndShow(): Promise<void> {
      show({ state: 'fetching', share: 0 });
      await runner?.files.fetch(wanted, (bytes) => show({ state: 'fetching', share: bytes / fileBytes }));
      const url = await files.url(wanted.path);
      if (url) show({ state: 'here', url });
    }

    /** A book that reads well so far stays open while its file is fetched, and is then opened again. */
    async function repairQuietly(): Promise<void> {
      if (await isSound(localFiles, wanted)) return;
      await runner?.files.fetch(wanted);
      show({ state: 'looking' });
      timer = setTimeout(() => setAttempt((count) => count + 1));
    }

    async function look(): Promise<void> {
      const url = await files.url(wanted.path);
      const isDamaged = url !== null && suspect && !(await isSound(localFiles, wanted));
      if (url && !isDamaged) {
        show({ state: 'here', url });
        if (current && runner && !suspect && fileBytes <= MAX_CHECKED_BYTES)
          // If the damage is ever met, the book becomes suspect, and then the reader is told.
          timer = setTimeout(() => repairQuietly().catch(() => {}), CHECK_AFTER_MS);
      } else if (runner) await fetchAndShow();
      else if (runner === null)
        showMissing(i18n.t(isDamaged ? 'sync.reasons.damagedHere' : 'sync.files.missing'));
    }

    look().catch(explain);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [id, format, fileBytes, runner, suspect, attempt]);
  return file;
}
