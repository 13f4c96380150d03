/** Answers the app's reading calls with whichever view is open. */
import type { Abilities, Emit, Handlers, Presentation, readingCalls } from '@protocol';
import { pageColours } from '@/domain/appearance';
import { BUILT_IN_FORMAT, loadFormat } from '../formats';
import { once } from '../load';
import { openFile } from '../open-file';
import { refusalOf } from '../refusal';
import { showsTwoPages } from './area';
import { searchBook } from './book-search';
import type { BookView } from './book-view';
import { createHost } from './host';
import { pressKey, zoomOneStep } from './key-input';
import { Turner, type Open } from './turner';

const RESIZE_SETTLE_MS = 60;

function paint({ appearance }: Presentation): void {
  const { background } = pageColours(appearance.theme);
  const { style } = document.documentElement;
  style.setProperty('--page', background);
  style.setProperty('--sheet-back', appearance.theme === 'night' ? '#34302a' : background);
  style.background = background;
}

const abilitiesOf = ({ view, presentation }: Open): Abilities => ({
  ...view.abilities,
  zooms: view.zoom !== undefined,
  showsTwoPages: showsTwoPages(presentation),
});

const closeDialog = (): void => document.querySelector('dialog')?.close();

export function createReadingHandlers(send: Emit): Handlers<keyof typeof readingCalls> {
  let toldAbilities = '';
  /** The reader has moved away from the voice, whose sentences under way must not turn the page back. */
  let leftVoice = false;
  let searches = 0;

  const emit: Emit = (name, data) => {
    if (name === 'moved') noteMove((data as { cause: string }).cause !== 'layout');
    send(name, data);
  };
  const turner = new Turner(emit);
  const host = createHost(turner, emit);

  function noteMove(byReader: boolean): void {
    leftVoice ||= byReader;
    const abilities = turner.open && abilitiesOf(turner.open);
    if (!abilities || JSON.stringify(abilities) === toldAbilities) return;
    toldAbilities = JSON.stringify(abilities);
    send('abilitiesChanged', abilities);
  }
  const openView = (): BookView => {
    if (!turner.open) throw new Error('No book is open');
    return turner.open.view;
  };
  /** For calls that mean nothing once the book is closed. */
  const ifOpen = async (work: (view: BookView) => unknown): Promise<null> => {
    await turner.enqueue(() => turner.open && work(turner.open.view));
    return null;
  };
  const reportAndThrow = (error: unknown): never => {
    turner.fail(error);
    throw error;
  };
  const close = () => {
    closeDialog();
    searches++;
    turner.open?.view.close();
    turner.open = null;
    toldAbilities = '';
    leftVoice = false;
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
    resizing = window.setTimeout(() => layOut().catch(turner.fail), RESIZE_SETTLE_MS);
  });

  return {
    async prepare(presentation) {
      paint(presentation);
      await BUILT_IN_FORMAT.prepare?.(host, presentation);
      return null;
    },
    open: (opening) =>
      turner.enqueue(async () => {
        close();
        paint(opening.presentation);
        const format = await loadFormat(opening.format);
        try {
          const view = await format.open(
            once(() => openFile(opening.url)),
            opening,
            host,
          );
          turner.open = { view, presentation: opening.presentation };
          noteMove(false);
          return { place: view.place(), direction: view.direction, pageLabels: view.pageLabels };
        } catch (error) {
          const refusal = refusalOf(error);
          if (!refusal) throw error;
          return { refusal };
        }
      }),
    close: () => turner.enqueue(close),
    closeDialog: () => (closeDialog(), null),
    contents: () => openView().contents(),
    beforeText: async () => (await turner.open?.view.beforeText?.()) ?? false,
    linesBefore: async () => (await turner.open?.view.linesBefore()) ?? '',
    goTo: (target) =>
      turner
        .enqueue(async () => {
          openView().clearSelection();
          await openView().goTo(target);
          noteMove(true);
          return openView().place();
        })
        .catch(reportAndThrow),
    turn: (step) => turner.turn(step).then(() => null),
    skipNextTurn: (skips) => ((turner.skipsNext = skips), null),
    pressKey(press) {
      // A key that scrolls works only where the focus is.
      if (!pressKey(turner, press) && !document.querySelector('dialog')) turner.open?.view.focus();
      return null;
    },
    zoom: (way) => ifOpen((view) => zoomOneStep(view, way)),
    present(presentation) {
      paint(presentation);
      return layOut(presentation).catch(reportAndThrow);
    },
    mark: (marks) =>
      ifOpen((view) => {
        const before = view.place().bookmarks.join();
        view.mark(marks);
        const place = view.place();
        if (place.bookmarks.join() !== before) emit('moved', { place, cause: 'layout' });
      }),
    flash: (locator) => ifOpen((view) => view.flash(locator)),
    async search({ query, limit }) {
      const number = ++searches;
      if (!turner.open) return { hits: [], total: 0 };
      return searchBook(turner.open.view.text, {
        query,
        limit,
        isWanted: () => number === searches,
        report: (findings, share) => send('searching', { ...findings, query, share }),
      });
    },
    clearSelection: () => ifOpen((view) => view.clearSelection()),
    // Later sentences don't wait in line: on a locked phone, a page that is being drawn may not finish.
    sentences: ({ after }) =>
      after === null ? turner.enqueue(() => openView().sentences(null)) : openView().sentences(after),
    follow: (locator) =>
      ifOpen(async (view) => {
        if (locator === null) leftVoice = false;
        const { pagesBefore } = view.place();
        if (leftVoice || !(await view.follow(locator))) return;
        const place = view.place();
        noteMove(false);
        send('moved', {
          place,
          cause: place.pagesBefore < pagesBefore ? 'backward' : 'forward',
          spoken: true,
        });
      }),
    // In a browser, a sheet may have opened over the page while this call waited its turn.
    focus: () => ifOpen((view) => frameElement?.ownerDocument.querySelector('[aria-modal]') ?? view.focus()),
  };
}
