/** What a tap on a page can open: a link, a note, a highlight, a picture or a table. */
import type { Presentation } from '@protocol';
import { isOutsideLink, type Tap, type ViewHost } from '../reading/book-view';
import { showExcerpt, type Excerpt } from './excerpt-dialog';
import type { Frame } from './frame';
import type { Destination, Layout } from './layout';
import { linkDestination, textLocator } from './locators';
import { excerptOf, findNote, leadsToNote } from './notes';
import { isExternal, resolveLink } from './paths';
import type { Publication } from './publication';
import { LINK } from './markup';
import { ENLARGES } from './style/tables';

const MIN_PICTURE_SIZE = 64;

interface Scene {
  book: Publication;
  layout: Layout;
  host: ViewHost;
  presentation: Presentation;
  go(destination: Destination): Promise<void>;
}

function show(scene: Scene, shown: Pick<Excerpt, 'kind' | 'unit' | 'excerpt' | 'visit'>): Promise<void> {
  const { book, host, presentation } = scene;
  return showExcerpt(
    book,
    {
      ...shown,
      followLink: (link) => followLink(scene, shown.unit.section, link).catch(host.failed),
      onToggle: (open) => host.emit('pictureShown', open),
    },
    presentation,
  );
}

async function followLink(scene: Scene, from: number, element: Element): Promise<void> {
  const { book, host } = scene;
  const href = element.getAttribute(LINK) ?? '';
  if (isOutsideLink(href) || (book.generated && isExternal(href)))
    return host.emit('outsideLinkTapped', { url: href });
  const link = resolveLink(href, book.item(from).path);
  const section = href.startsWith('#') ? from : book.sectionOf(link);
  if (!link || section === undefined) return;
  const note = link.fragment && leadsToNote(element) ? await findNote(book, section, link.fragment) : null;
  if (!note) return host.jump(async () => scene.go(await linkDestination(book, section, link.fragment)));
  const { unit, excerpt, offset } = note;
  const locator = offset === null ? null : textLocator(section, { start: offset, end: offset });
  await show(scene, {
    kind: 'note',
    unit,
    excerpt,
    visit: locator ? () => host.emit('noteFollowed', { locator }) : undefined,
  });
}

function enlargeTable(scene: Scene, frame: Frame, table: HTMLTableElement): Promise<void> {
  const index = [...frame.document.querySelectorAll('table')].indexOf(table);
  const excerpt = (body: Element) =>
    excerptOf(body, [...body.querySelectorAll('table')].slice(index, index + 1));
  return show(scene, { kind: 'table', unit: frame.unit, excerpt });
}

/** Enter on a table that has the focus is a tap on it. */
export function enlargeByKey({ document }: Frame, tap: (tap: Tap) => void): void {
  document.onkeydown = (event) => {
    const target = event.target as Element;
    if (event.key === 'Enter' && target.hasAttribute(ENLARGES)) tap({ target, x: 0, y: 0, atEdge: false });
  };
}

/** False when there is nothing to act on. */
export function actOnTap({ target, atEdge, ...point }: Tap, scene: Scene): boolean {
  const { layout, host } = scene;
  const frame = layout.frames().find((each) => each.document === target.ownerDocument);
  if (!frame) return false;
  const link = target.closest(`[${LINK}]`);
  const highlight = frame.marks.highlightAt(frame.fromSurface(point));
  const picture = target.closest('img');
  const table = target.closest<HTMLTableElement>(`[${ENLARGES}]`);
  // Where a plate or a table fills the screen, the middle has to stay the way to the toolbar.
  const inMiddle = Math.abs(point.y / innerHeight - 0.5) < 0.15;
  const onPlate = inMiddle && typeof layout.firstSpot() !== 'number';
  const tableFills = inMiddle && (table?.getBoundingClientRect().height ?? 0) > 0.7 * innerHeight;
  if (link) followLink(scene, frame.unit.section, link).catch(host.failed);
  else if (highlight)
    host.emit('highlightTapped', { id: highlight.id, rect: { ...point, width: 0, height: 0 } });
  else if (picture && !atEdge && !onPlate && picture.width >= MIN_PICTURE_SIZE)
    host.enlargePicture(picture.src, picture.alt);
  // The table itself is hit on the words that offer to enlarge it.
  else if (table && (target === table || (!atEdge && !tableFills)))
    enlargeTable(scene, frame, table).catch(host.failed);
  else return target.closest('audio, video, summary') !== null;
  return true;
}
