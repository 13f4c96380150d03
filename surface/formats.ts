import type { BookFormat } from '@/domain/book';
import { epub } from './epub';
import { lazyScript } from './load';
import type { Format } from './reading/book-view';

const pdfScript = lazyScript<typeof import('./pdf/lazy')>('pdf');

export const loadFormat = async (format: BookFormat): Promise<Format> =>
  format === 'epub' ? epub : (await pdfScript()).pdf;
