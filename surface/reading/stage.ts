import type { Emit, Handlers, Presentation, readingCalls } from '@protocol';
import { pageColours } from '@/domain/appearance';
import { MAX_BOOK_BYTES } from '@/domain/limits';
import { prepareEpub, previewEpub } from '../epub';
import { formatOf, loadFormat } from '../formats';
import { once } from '../load';
import { openFile } from '../open-file';
import { refusalOf } from '../refusal';
import type { BookView, Point, ViewHost } from './book-view';
import { listenToKeys } from './key-input';
import { selectInView } from './mouse-selection';
import { showPicture } from './picture';
import { listenToPointer } from './pointer-input';
import { listenToSelection } from './selection-input';
import { allPieces, search } from './text-search';
import { Turner } from './turner';

const RESIZE_SETTLE_MS = 60;

function paint({ appearance }: Presentation): void {
  const { background } = pageColours(appearance.theme);
  const { style } = document.documentElement;
  style.setProperty('--page', background);
  style.setProperty('--sheet-back', appearance.theme === 'night' ? '#34302a' : background);
  style.background = background;
}

function createHost(turner: Turner, emit: Emit): ViewHost {
  const element = document.body.appendChild(
    Object.assign(document.createElement('div'), { className: 'stage' }),
  );
  const listen = (
    owner: Document,
    pressed: HTMLElement | Document,
    toSurface: (x: number, y: number) => Point,
  ) => {
    listenToPointer(pressed, toSurface, turner, emit);
    listenToKeys(owner, toSurface, turner, emit);
    listenToSelection(owner, turner, emit);
  };
  listen(document, element, (x, y) => ({ x, y }));

  return {
    element,
    emit,
    listenTo(frame) {
      const owner = frame.contentDocument as Document;
      selectInView(owner, turner);
      listen(owner, owner, (x, y) => {
        const box = frame.getBoundingClientRect();
        const scale = box.width / frame.offsetWidth;
        return { x: box.x + x * scale, y: box.y + y * scale };
      });
    },
    jump: (move) =>
      turner.enqueue(async () => {
        await move();
        if (turner.open) emit('moved', { place: turner.open.view.place(), cause: 'link' });
      }),
    enlargePicture(url, description) {
      emit('pictureShown', true);
      showPicture(url, description, () => emit('pictureShown', false));
    },
  };
}

export function createReadingHandlers(emit: Emit): Handlers<keyof typeof readingCalls> {
  const turner = new Turner(emit);
  const host = createHost(turner, emit);

  let prepared: Presentation | undefined;
  let previewed: BookView | null = null;

  const openView = (): BookView => {
    if (!turner.open) throw new Error('No book is open');
    return turner.open.view;
  };
  /** For calls that mean nothing once the book is closed. */
  const ifOpen = async (work: (view: BookView) => unknown): Promise<null> => {
    await turner.enqueue(() => turner.open && work(turner.open.view));
    return null;
  };
  /** A preview stays in view until the book itself takes its screen. */
  const close = (keepPreview = false) => {
    document.querySelector('dialog')?.close();
    turner.open?.view.close();
    turner.open = null;
    if (!keepPreview) previewed?.close();
    previewed = null;
    return null;
  };
  const layOut = (presentation?: Presentation) =>
    ifOpen(async (view) => {
      if (!turner.open) return;
      await view.present((turner.open.presentation = presentation ?? turner.open.presentation));
      emit('moved', { place: view.place(), cause: 'layout' });
    });

  let resizing = 0;
  addEventListener('resize', () => {
    clearTimeout(resizing);
    resizing = window.setTimeout(() => layOut(), RESIZE_SETTLE_MS);
  });

  return {
    preview: ({ url }) =>
      turner.enqueue(async () => {
        close();
        const file = await openFile(url);
        previewed =
          prepared && file.size <= MAX_BOOK_BYTES && (await formatOf(file).catch(() => null)) === 'epub'
            ? await previewEpub(file, prepared, host).catch(() => null)
            : null;
        return previewed !== null;
      }),
    async prepare(presentation) {
      prepared = presentation;
      paint(presentation);
      await prepareEpub(host, presentation);
      return null;
    },
    open: (opening) =>
      turner.enqueue(async () => {
        close(opening.format === 'epub');
        paint(opening.presentation);
        const format = await loadFormat(opening.format);
        try {
          const view = await format.open(
            once(() => openFile(opening.url)),
            opening,
            host,
          );
          turner.open = { view, presentation: opening.presentation };
          return { place: view.place(), direction: view.direction };
        } catch (error) {
          const refusal = refusalOf(error);
          if (!refusal) throw error;
          return { refusal };
        }
      }),
    close: () => turner.enqueue(() => close()),
    contents: () => openView().contents(),
    goTo: (target) =>
      turner.enqueue(async () => {
        openView().clearSelection();
        await openView().goTo(target);
        return openView().place();
      }),
    turn: (step) => turner.turn(step).then(() => null),
    present(presentation) {
      paint(presentation);
      return layOut(presentation);
    },
    mark: (marks) =>
      ifOpen((view) => {
        const before = view.place().bookmarks.join();
        view.mark(marks);
        const place = view.place();
        if (place.bookmarks.join() !== before) emit('moved', { place, cause: 'layout' });
      }),
    async search({ query, limit }) {
      const { text } = openView();
      const { hits, total } = search(await allPieces(text), query, limit);
      return { hits: await Promise.all(hits.map(({ index, ...span }) => text.passage(index, span))), total };
    },
    clearSelection: () => ifOpen((view) => view.clearSelection()),
    sentences: ({ after }) => turner.enqueue(() => openView().sentences(after)),
    follow: (locator) =>
      ifOpen(
        async (view) =>
          (await view.follow(locator)) && emit('moved', { place: view.place(), cause: 'forward' }),
      ),
    // In a browser, a sheet may have opened over the page while this call waited its turn.
    focus: () => ifOpen((view) => frameElement?.ownerDocument.querySelector('[aria-modal]') ?? view.focus()),
  };
}
