import { wrap, type Remote } from 'comlink';
import { once, startWorker } from '../load';
import type { Jobs } from './main';

export const worker: () => Promise<Remote<Jobs>> = once(async () =>
  wrap<Jobs>(await startWorker('worker.js')),
);
