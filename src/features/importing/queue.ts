/** Batches of files on their way into the library: their progress, their refusals and their summary. */
import { create } from 'zustand';
import { clearPending, getPending, notePending } from '@/data/library/pending-imports';
import type { Store } from '@/data/store';
import { pickFiles, type OutsideFile } from '@/platform/file-picker';
import { newId } from '@/platform/ids';
import { forgetLastTap } from '@/ui';
import { openBook } from '../routes';
import { importBook, type Imported, type ImportOptions, type Refused } from './import-book';
import { useQuestions } from './questions';
import { announce } from './summary';

export interface NotAdded extends Refused {
  id: string;
  name: string;
  /** A file that can be converted is kept until the reader has decided. */
  file?: OutsideFile;
  pickedFor?: string;
}

interface Imports {
  done: number;
  total: number;
  notAdded: NotAdded[];
}

interface Job {
  file: OutsideFile;
  pickedFor?: string;
  convert?: boolean;
}

const IDLE: Imports = { done: 0, total: 0, notAdded: [] };

export const useImports = create<Imports>(() => IDLE);

let running = new AbortController();
/** The ids of the files that this run of the app is working on. */
const underWay = new Set<string>();

/** The notes only serve to tell of a kill. Where they can't be written, the import fails too and says why. */
const note = (store: Store, write: (db: Store['db']) => Promise<void>): Promise<void> =>
  store.write(({ db }) => write(db)).catch(console.warn);

async function runJob(
  store: Store,
  { id, file, pickedFor, convert }: Job & { id: string },
  signal: AbortSignal,
): Promise<Imported> {
  const options: ImportOptions = {
    pickedFor,
    convert,
    signal,
    alongside: ({ db }) => clearPending(db, [id]),
  };
  const result = await importBook(store, file, options);
  const convertible = 'failure' in result && result.otherFormat !== undefined;
  if (!convertible || signal.aborted) file.release?.();
  if (signal.aborted) return result;
  const refused =
    'failure' in result ? [{ ...result, id, name: file.name, pickedFor, ...(convertible && { file }) }] : [];
  useImports.setState(({ done, total, notAdded }) => ({
    ...(done + 1 === total ? { done: 0, total: 0 } : { done: done + 1 }),
    notAdded: [...notAdded, ...refused],
  }));
  return result;
}

/** A single book opens. Many leave the current book as it is. */
async function runBatch(store: Store, given: Job[]): Promise<void> {
  if (given.length === 0) return;
  const { signal } = running;
  const jobs = given.map((job) => ({ ...job, id: newId(), name: job.file.name }));
  jobs.forEach(({ id }) => underWay.add(id));
  useImports.setState(({ total }) => ({ total: total + jobs.length }));
  void note(store, (db) => notePending(db, jobs));
  const results = await Promise.all(jobs.map((job) => runJob(store, job, signal)));
  if (signal.aborted) return;
  const [only] = results;
  if (results.length === 1 && only && 'bookId' in only) openBook(only.bookId);
  announce(results);
  const refused = jobs.filter((_, index) => !('bookId' in (results[index] ?? {})));
  if (refused.length > 0)
    await note(store, (db) =>
      clearPending(
        db,
        refused.map(({ id }) => id),
      ),
    );
}

/** Puts away the list of files that were not added. */
export function dismissNotAdded(store: Store): void {
  const { notAdded } = useImports.getState();
  if (notAdded.length === 0) return;
  useImports.setState({ notAdded: [] });
  notAdded.forEach(({ file }) => file?.release?.());
  void note(store, (db) =>
    clearPending(
      db,
      notAdded.map(({ id }) => id),
    ),
  );
}

export function importFiles(store: Store, chosen: OutsideFile[], pickedFor?: string): Promise<void> {
  forgetLastTap();
  if (chosen.length > 0 && useImports.getState().total === 0) dismissNotAdded(store);
  return runBatch(
    store,
    chosen.map((file) => ({ file, pickedFor })),
  );
}

export const pickAndImport = async (store: Store): Promise<void> =>
  importFiles(store, await pickFiles({ multiple: true }));

/** Converts all of the refused files that can be. */
export function convertNotAdded(store: Store): Promise<void> {
  const { notAdded } = useImports.getState();
  useImports.setState({ notAdded: notAdded.filter(({ file }) => !file) });
  return runBatch(
    store,
    notAdded.flatMap(({ file, pickedFor }) => (file ? { file, pickedFor, convert: true } : [])),
  );
}

/**
 * Lists the files that an earlier run of the app, or another tab, never got to. Gives the way to stop all imports, for
 * when this tab loses the library.
 */
export function beginImports(store: Store): () => void {
  getPending(store.db).then(
    (pending) => {
      const dropped = pending
        .filter(({ id }) => !underWay.has(id))
        .map((file) => ({ ...file, failure: 'interrupted' as const }));
      if (dropped.length > 0)
        useImports.setState(({ notAdded }) => ({ notAdded: [...dropped, ...notAdded] }));
    },
    // A database that can't be read is reported by the screens.
    console.warn,
  );
  return () => {
    running.abort();
    running = new AbortController();
    underWay.clear();
    useQuestions.getState().questions.forEach(({ answer }) => answer(null));
    useImports.setState(IDLE);
  };
}
