import { releaseProxy } from 'comlink';
import type { Presentation, Target } from '@protocol';
import { pause } from '../load';
import type { Format, ViewHost } from '../reading/book-view';
import { loadTypeface } from '../reading/typefaces';
import { worker } from '../worker';
import { Contents } from './contents';
import type { FlowSource, FlowView, OpenFlow } from './flow-source';
import type { Frame } from './frame';
import { IndexStore } from './index-store';
import { bookText } from './place';
import { Publication } from './publication';
import { ScreenPool } from './screens';
import { EpubView } from './view';

/** Indexing waits until the first page and its neighbours are up. */
const INDEXING_DELAY_MS = 1200;

let pool: ScreenPool | undefined;
/** The book opened last stays at hand, since it is nearly always the next to be opened. */
let latest: { book: Publication; contents: Contents } | undefined;
let openings = 0;
let generations = 0;

async function prepareFrame(
  creating: Promise<Frame>,
  { appearance: { family } }: Presentation,
): Promise<void> {
  const frame = await creating;
  if (family !== 'publisher') await loadTypeface(frame.document, family, '');
}

async function prepareEpub(host: ViewHost, presentation: Presentation): Promise<void> {
  void worker();
  for (const creating of (pool ??= new ScreenPool(host)).frames()) await prepareFrame(creating, presentation);
}

/** Each reading of a source has an id of its own, so that no screen that was laid out from an earlier one is used. */
const generate = (source: FlowSource): Publication => Publication.of(source, `${source.id} ${++generations}`);

export const openFlow: OpenFlow = async (source, opening, host) => {
  const book = generate(source);
  const view = new EpubView(book, new Contents(book, []), (pool ??= new ScreenPool(host)), opening, host);
  await show(view, opening.at);
  return Object.assign(view, { reload: () => view.layOutAgain(generate(source)) }) satisfies FlowView;
};

async function show(view: EpubView, target: Target): Promise<void> {
  await view.goTo(target).catch((error: unknown) => {
    view.close();
    throw error;
  });
}

export const epub: Format = {
  prepare: prepareEpub,

  async inspect(file) {
    const container = await (await worker()).openEpub(file);
    return {
      cover: () => container.cover(),
      facts: () => container.facts(),
      close: () => container[releaseProxy](),
    };
  },

  async withText(file, { editionId, sectionLengths }, work) {
    const book = await Publication.open(editionId, file, sectionLengths, new IndexStore(editionId));
    return work(bookText(book, await Contents.of(book)));
  },

  async open(file, opening, host) {
    // At a launch into a book nothing is prepared, so the first frame is made while the index is read.
    // If that fails, so does the first layout, which is reported.
    const [first] = (pool ??= new ScreenPool(host)).frames();
    if (first) prepareFrame(first, opening.presentation).catch(console.error);
    if (latest?.book.id !== opening.editionId) {
      latest = undefined;
      const book = await Publication.open(
        opening.editionId,
        file,
        opening.sectionLengths,
        new IndexStore(opening.editionId),
      );
      latest = { book, contents: await Contents.of(book) };
    }
    const { book, contents } = latest;
    book.useFile(file);
    const view = new EpubView(book, contents, pool, opening, host);
    await show(view, opening.at);
    const number = ++openings;
    // A section that can't be indexed fails again, and is reported, when it is turned to or searched.
    pause(INDEXING_DELAY_MS)
      .then(() => book.indexAll(() => number === openings))
      .catch(console.error);
    return view;
  },
};
