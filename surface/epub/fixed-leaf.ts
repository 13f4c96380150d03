import type { Presentation } from '@protocol';
import { fitPages, pageArea, showsTwoPages, type Size } from '../reading/area';
import { Zoom } from '../reading/zoom';
import type { Frame } from './frame';
import type { Leaf } from './leaf';
import type { Outline, SpineItem } from './outline';
import type { Publication } from './publication';
import { FIXED_CSS, PANS } from './style/reader-css';

const FALLBACK_SIZE: Size = { width: 600, height: 900 };

const mayPair = ({ fixed, spreads }: SpineItem): boolean => fixed && spreads;

/** For each fixed section, the sections that share its screen: https://www.w3.org/TR/epub-rs-33/#page-spread */
export function pairPages({ spine, direction }: Outline, twoPages: boolean): number[][] {
  const [firstSide, secondSide] = direction === 'rtl' ? ['right', 'left'] : ['left', 'right'];
  const groups = spine.map((_, section) => [section]);
  for (let section = 0; twoPages && section < spine.length; section++) {
    const [item, next] = [spine[section], spine[section + 1]];
    // A book's first page stands alone unless it says otherwise.
    const opens =
      item && mayPair(item) && (item.side ?? (section === 0 ? secondSide : firstSide)) === firstSide;
    if (opens && next && mayPair(next) && (next.side ?? secondSide) === secondSide)
      groups[section] = groups[++section] = [section - 1, section];
  }
  return groups;
}

/** Puts a fixed page in a frame, and gives its size. `device` is for a page that asks to fill the screen. */
export async function fillFixed(
  frame: Frame,
  book: Publication,
  section: number,
  device: Size,
): Promise<Size> {
  await frame.fill(
    book,
    { section, part: 0 },
    { bookCss: await book.css(section), readerCss: () => FIXED_CSS },
  );
  const picture = frame.document.querySelector('img');
  const pictured = picture?.naturalWidth
    ? { width: picture.naturalWidth, height: picture.naturalHeight }
    : FALLBACK_SIZE;
  const { viewport } = await book.section(section);
  return viewport === 'device' ? device : (viewport ?? pictured);
}

export async function layOutFixed(
  frames: [Frame, ...Frame[]],
  book: Publication,
  sections: number[],
  presentation: Presentation,
): Promise<Leaf> {
  const area = pageArea(presentation);
  const sizes = await Promise.all(
    frames.map((frame, index) =>
      fillFixed(frame, book, sections[index] ?? 0, {
        width: area.width / frames.length,
        height: area.height,
      }),
    ),
  );
  const fromLeft = <Item>(items: Item[]) => (book.outline.direction === 'rtl' ? [...items].reverse() : items);
  const item = book.item(sections[0] ?? 0);
  const keepsSide = frames.length === 1 && item.spreads && showsTwoPages(presentation);
  // A page that names its side stands there without a partner too.
  const half = keepsSide ? ['left', 'right'].indexOf(item.side ?? '') : -1;
  const boxes =
    half < 0
      ? fromLeft(fitPages(fromLeft(sizes), area))
      : fitPages([...sizes, ...sizes], area).slice(half, half + 1);
  const screen = frames[0].element.parentElement as HTMLElement;
  const { top, right, bottom, left } = presentation.insets;
  function arrange(level: number): void {
    boxes.forEach(({ x, y, width }, index) => {
      const size = sizes[index] ?? FALLBACK_SIZE;
      frames[index]?.setBox({ x: x * level, y: y * level, ...size }, (level * width) / size.width);
      frames[index]?.document.documentElement.toggleAttribute(PANS, level > 1);
    });
    screen.classList.toggle('zoomed', level > 1);
    // The pages keep clear of the app's header and footer, and can be scrolled out from under them.
    screen.style.setProperty('--insets', `${top}px ${right}px ${bottom}px ${left}px`);
    screen.style.setProperty('--zoom', String(level));
  }
  arrange(1);
  await Promise.all(frames.map((frame) => frame.ownFontsLoaded()));

  return {
    frames,
    zoom: new Zoom(screen, arrange),
    position: 0,
    screenCount: 1,
    entry: () => 0,
    after: () => null,
    show() {},
    settle: () => null,
    span: ({ map }) => ({ start: 0, end: map.text.length }),
    firstSpot: () => frames[0].document.body,
    positionOf: () => 0,
  };
}
