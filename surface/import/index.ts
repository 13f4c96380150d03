import type { CallInput, CallOutput, Handlers, importCalls, Inspection } from '@protocol';
import { MAX_BOOK_BYTES } from '@/domain/limits';
import type { BookFile } from '../book-file';
import { formatOf, loadFormat } from '../formats';
import { once } from '../load';
import { openFile } from '../open-file';
import type { BookText } from '../reading/book-view';
import { quoteFinder } from '../reading/find-quote';
import { allPieces } from '../reading/text-search';
import { RefusedError } from '../refusal';
import { worker } from '../worker';
import { asRefusal } from './as-refusal';
import { convertHandlers, refuseOther } from './converting';
import { prepareCover } from './cover';

async function inspect(file: BookFile, fileName: string, password: string | undefined): Promise<Inspection> {
  if (file.size > MAX_BOOK_BYTES) throw new RefusedError('fileTooLarge');
  const format = await formatOf(file);
  const opened = await (await loadFormat(format)).inspect(file, password);
  try {
    const [cover, facts, id] = await Promise.all([
      opened.cover().then((picture) => picture && prepareCover(picture)),
      opened.facts(),
      worker().then((jobs) => jobs.hash(file)),
    ]);
    const title =
      facts.title || fileName.replace(/\.(epub|pdf|mobi|azw3?|prc|fb2|cbz|zip)(\.zip)?$/i, '') || fileName;
    return { ...facts, id, format, title, fileBytes: file.size, cover: null, coverColor: null, ...cover };
  } finally {
    opened.close();
  }
}

async function locate(text: BookText, quotes: CallInput<'locate'>['quotes']): Promise<CallOutput<'locate'>> {
  const findings = quotes.map(quoteFinder(await allPieces(text)));
  return Promise.all(
    findings.map(async ({ found, index, span }) => ({ found, passage: await text.passage(index, span) })),
  );
}

export const importHandlers: Handlers<keyof typeof importCalls> = {
  ...convertHandlers,
  async inspect({ url, fileName, password }) {
    const file = await openFile(url);
    const found = await inspect(file, fileName, password).catch(asRefusal);
    return 'refusal' in found && found.refusal === 'unsupported' ? refuseOther(file) : found;
  },
  async locate({ source, quotes }) {
    const format = await loadFormat(source.format);
    const file = once(() => openFile(source.url));
    return format.withText(file, source, (text) => locate(text, quotes)).catch(asRefusal);
  },
  cover: async ({ url }) => prepareCover(new Blob([await (await openFile(url)).arrayBuffer()])),
  hash: async ({ url }) => (await worker()).hash(await openFile(url)),
};
