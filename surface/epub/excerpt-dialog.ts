/** A note or a table, shown over the page with the book's own markup. */
import type { Presentation } from '@protocol';
import { pageColours } from '@/domain/appearance';
import { pageArea } from '../reading/area';
import { contains } from '../reading/mark-layer';
import { Frame, type Unit } from './frame';
import { HORIZONTAL } from './piece';
import type { Publication } from './publication';
import { LINK } from './markup';
import { force, PANS } from './style/reader-css';
import { typeset } from './typeset';

const MAX_NOTE_WIDTH = 620;
const MARGINS = 40;
/** The most of the surface's height that a note's text takes before it scrolls. */
const MAX_NOTE_SHARE = 0.6;
const MAX_TABLE_TEXT_SIZE = 20;
/** A line long enough for any table to keep its size. */
const TABLE_LINE = 8000;

export interface Excerpt {
  kind: 'note' | 'table';
  unit: Unit;
  excerpt(body: Element): Element;
  /** Goes to where it stands in the book. */
  visit?(): void;
  followLink(link: Element): void;
  /** Told when it appears and when it is gone. */
  onToggle(shown: boolean): void;
}

function createDialog({ kind, visit }: Excerpt, { appearance, insets, labels }: Presentation) {
  const dialog = Object.assign(document.createElement('dialog'), {
    className: `excerpt ${kind}`,
    ariaLabel: (kind === 'note' ? labels?.note : labels?.enlarge) ?? null,
  });
  dialog.style.setProperty('--link', pageColours(appearance.theme).link);
  dialog.style.setProperty(
    '--insets',
    `${kind === 'note' ? 0 : insets.top}px ${insets.right}px ${insets.bottom / 2}px ${insets.left}px`,
  );
  const [pane, buttons] = [document.createElement('div'), document.createElement('footer')];
  const addButton = (textContent: string, act?: () => void) => {
    const onclick = () => {
      dialog.close();
      act?.();
    };
    buttons.append(Object.assign(document.createElement('button'), { textContent, onclick }));
  };
  if (visit) addButton(labels?.goToNote ?? '→', visit);
  addButton(labels?.close ?? '✕');
  dialog.append(pane, buttons);
  // The tap that opened it may end in a click on its backdrop.
  let pressedOutside = false;
  dialog.addEventListener('pointerdown', ({ clientX: x, clientY: y }) => {
    pressedOutside = !contains(dialog.getBoundingClientRect(), { x, y });
  });
  dialog.addEventListener('click', () => pressedOutside && dialog.close());
  return { dialog, pane };
}

async function layOut(
  frame: Frame,
  book: Publication,
  { kind, unit, excerpt }: Excerpt,
  given: Presentation,
) {
  const size =
    kind === 'table' ? Math.min(given.appearance.size, MAX_TABLE_TEXT_SIZE) : given.appearance.size;
  const area = pageArea(given);
  const width = kind === 'note' ? Math.floor(Math.min(area.width, MAX_NOTE_WIDTH)) : TABLE_LINE;
  const box = { x: 0, y: 0, width, height: Math.floor(innerHeight * MAX_NOTE_SHARE) };
  await typeset(
    frame,
    book,
    unit,
    { ...given, appearance: { ...given.appearance, size } },
    {
      excerpt,
      writingMode: HORIZONTAL,
      shape: () => ({ box, line: width - MARGINS, margins: MARGINS, columns: false }),
    },
  );
  const root = frame.document.documentElement;
  root.toggleAttribute(PANS, true);
  const table = kind === 'table' && frame.document.querySelector('table');
  if (table) {
    const sizeAt = (inlineSize: string) => {
      force(table, { 'inline-size': inlineSize, 'max-inline-size': 'none', 'table-layout': 'auto' });
      return table.offsetWidth;
    };
    // Half as much again as its longest words need keeps the rows low.
    const roomy = Math.min(
      sizeAt('max-content'),
      Math.max(1.5 * sizeAt('min-content'), area.width - MARGINS),
    );
    box.width = sizeAt(`${roomy}px`) + MARGINS;
    force(root, { width: box.width });
  }
  frame.setBox({ ...box, height: Math.ceil(root.getBoundingClientRect().height) + 4 });
}

export async function showExcerpt(
  book: Publication,
  shown: Excerpt,
  presentation: Presentation,
): Promise<void> {
  if (document.querySelector('dialog')) return;
  const pageBehind = document.querySelector('.screen.current');
  const { dialog, pane } = createDialog(shown, presentation);
  document.body.append(dialog);
  const frame = await Frame.create(pane);
  const remove = () => {
    frame.destroy();
    dialog.remove();
  };
  await layOut(frame, book, shown, presentation).catch((error: unknown) => {
    remove();
    throw error;
  });
  if (pageBehind !== document.querySelector('.screen.current')) return remove();
  const onResize = () => dialog.close();
  addEventListener('resize', onResize);
  frame.element.title = frame.document.title = dialog.ariaLabel ?? '';
  frame.document.addEventListener('keydown', ({ key }) => key === 'Escape' && dialog.close());
  frame.document.addEventListener('click', (event) => {
    const link = (event.target as Element).closest(`[${LINK}]`);
    if (!link) return;
    event.preventDefault();
    dialog.addEventListener('close', () => shown.followLink(link));
    dialog.close();
  });
  dialog.addEventListener('close', () => {
    removeEventListener('resize', onResize);
    remove();
    shown.onToggle(false);
  });
  pane.tabIndex = 0;
  dialog.showModal();
  shown.onToggle(true);
}
