import { wrap, type Remote } from 'comlink';
import { shareRangedFiles } from '../book-file';
import { once, startWorker } from '../load';
import type { Jobs } from './main';

shareRangedFiles();

export const worker: () => Promise<Remote<Jobs>> = once(async () =>
  wrap<Jobs>(await startWorker('worker.js')),
);
