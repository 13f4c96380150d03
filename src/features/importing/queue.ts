import { create } from 'zustand';
import type { Store } from '@/data/store';
import { i18n } from '@/i18n';
import { pickFiles, type OutsideFile } from '@/platform/file-picker';
import { toast } from '@/ui';
import type { Failure } from '../refusal-text';
import { navigation, openBook } from '../routes';
import { importBook, type Imported } from './import-book';
import { endPreview } from './preview';

/** While one file is unpacked, another is being stored. */
const FILES_AT_ONCE = 3;

interface Imports {
  done: number;
  total: number;
  failures: { name: string; failure: Failure }[];
  /** Locked PDFs that wait for their password. Null gives up. */
  locked: { name: string; wrong: boolean; answer(password: string | null): void }[];
}

export const useImports = create<Imports>(() => ({ done: 0, total: 0, failures: [], locked: [] }));

function askPassword(name: string, wrong: boolean): Promise<string | null> {
  return new Promise((resolve) => {
    const answer = (password: string | null) => {
      useImports.setState(({ locked }) => ({
        locked: locked.filter((question) => question.answer !== answer),
      }));
      resolve(password);
    };
    useImports.setState(({ locked }) => ({ locked: [...locked, { name, wrong, answer }] }));
  });
}

const isLocked = (result: Imported): result is { failure: Failure } =>
  'failure' in result && /Password$/.test(result.failure);

async function unlock(store: Store, file: OutsideFile, first: Imported): Promise<Imported> {
  let result = first;
  while (isLocked(result)) {
    const password = await askPassword(file.name, result.failure === 'wrongPassword');
    if (password === null) return { failure: 'needsPassword' };
    result = await importBook(store, file, { password });
  }
  return result;
}

/** Imports files with progress. A single one opens; many leave the current book as it is. */
export async function importFiles(store: Store, chosen: OutsideFile[]): Promise<void> {
  if (chosen.length === 0) return;
  useImports.setState(({ total, failures }) => ({
    total: total + chosen.length,
    failures: total > 0 ? failures : [],
  }));
  // The surface is free for it only while no book is being read.
  const preview = useImports.getState().total === 1 && navigation.getCurrentRoute()?.name !== 'Reader';
  const waiting = [...chosen];
  const endings: Promise<Imported>[] = [];

  const end = (file: OutsideFile, result: Imported) => {
    file.release?.();
    if (chosen.length === 1 && 'bookId' in result) openBook(result.bookId);
    else if (preview) endPreview();
    useImports.setState(({ done, total, failures }) => ({
      ...(done + 1 === total ? { done: 0, total: 0 } : { done: done + 1 }),
      failures: 'failure' in result ? [...failures, { name: file.name, ...result }] : failures,
    }));
    return result;
  };
  const work = async () => {
    for (let next = waiting.shift(); next; next = waiting.shift()) {
      const file = next;
      // A question for a password holds up only its own file.
      endings.push(
        unlock(store, file, await importBook(store, file, { preview })).then((result) => end(file, result)),
      );
    }
  };
  await Promise.all(Array.from({ length: FILES_AT_ONCE }, work));
  const count = (await Promise.all(endings)).filter((result) => 'isNew' in result && result.isNew).length;
  if (chosen.length > 1) toast(i18n.t('importing.done', { count }));
}

export const pickAndImport = async (store: Store): Promise<void> =>
  importFiles(store, await pickFiles({ multiple: true }));
