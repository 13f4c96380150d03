import type { Handlers, importCalls, Inspection } from '@protocol';
import { MAX_BOOK_BYTES } from '@/domain/limits';
import { formatOf, loadFormat } from '../formats';
import { loadBlob } from '../load';
import { refusalOf, RefusedError } from '../refusal';
import { worker } from '../worker';
import { prepareCover } from './cover';

async function inspect(file: Blob, fileName: string, password: string | undefined): Promise<Inspection> {
  if (file.size > MAX_BOOK_BYTES) throw new RefusedError('fileTooLarge');
  const format = await formatOf(file);
  const opened = await (await loadFormat(format)).inspect(file, password);
  try {
    const [cover, facts, id] = await Promise.all([
      opened.cover().then((picture) => picture && prepareCover(picture)),
      opened.facts(),
      worker().then((jobs) => jobs.hash(file)),
    ]);
    const title = facts.title || fileName.replace(/\.(epub|pdf|zip)$/i, '') || fileName;
    return { ...facts, id, format, title, fileBytes: file.size, cover: null, coverColor: null, ...cover };
  } finally {
    opened.close();
  }
}

export const importHandlers: Handlers<keyof typeof importCalls> = {
  async inspect({ url, fileName, password }) {
    const file = await loadBlob(url);
    // Whatever else goes wrong in reading a file that starts like a book, the file is at fault.
    return inspect(file, fileName, password).catch((error: unknown) => ({
      refusal: refusalOf(error) ?? 'damaged',
    }));
  },
  hash: async ({ url }) => (await worker()).hash(await loadBlob(url)),
};
