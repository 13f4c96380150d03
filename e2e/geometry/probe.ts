/**
 * Runs in the page that hosts the surface. It turns through the open book and measures each word and picture, knowing
 * nothing of how the surface found its screens.
 */
const UNSPACED = '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Hangul}\\p{sc=Thai}ー々';
const TOKEN = new RegExp(
  `[${UNSPACED}]\\p{M}*|(?:(?![${UNSPACED}])[\\p{L}\\p{N}\\p{M}\\u00ad])+|[\\p{P}\\p{S}]`,
  'gu',
);
/** In pixels. */
const SLACK = 1.5;

const hasArea = (rect) => rect.width > 0.5 && rect.height > 0.5;
const crosses = (a, b) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;
const inside = (a, b) =>
  a.left >= b.left - SLACK &&
  a.right <= b.right + SLACK &&
  a.top >= b.top - SLACK &&
  a.bottom <= b.bottom + SLACK;

/** A line's box is far taller than its letters. */
const inkOf = ({ x, y, width, height }, vertical) =>
  vertical
    ? new DOMRect(x + width * 0.27, y + 1, width * 0.46, height - 2)
    : new DOMRect(x + 1, y + height * 0.27, width - 2, height * 0.46);

/** The boxes of all that stands between the spaces around a character, in whatever elements. */
function unspacedAround(node, index) {
  const page = node.ownerDocument;
  const block = node.parentElement.closest('p, div, li, td, pre, body');
  const boxesOf = (text, start, end) => {
    const range = page.createRange();
    range.setStart(text, start);
    range.setEnd(text, end);
    return [...range.getClientRects()];
  };
  return ['previousNode', 'nextNode'].flatMap((step) => {
    const walker = Object.assign(page.createTreeWalker(block, NodeFilter.SHOW_TEXT), { currentNode: node });
    const boxes = [];
    for (let text = node, from = index; text; text = walker[step](), from = undefined) {
      const [start, end] =
        step === 'nextNode'
          ? [from ?? 0, (from ?? 0) + text.data.slice(from).search(/\s|$/)]
          : [text.data.slice(0, from).search(/\S*$/), from ?? text.length];
      boxes.push(...boxesOf(text, start, end));
      if (step === 'nextNode' ? end < text.length : start > 0) break;
    }
    return boxes;
  });
}

/** The words and pictures of the part in a frame, in their order. They are measured when they first come near. */
function readPart(page) {
  const view = page.defaultView;
  const placed = (thing) =>
    [...thing.getClientRects()]
      .filter(hasArea)
      .map(({ x, y, width, height }) => new DOMRect(x + view.scrollX, y + view.scrollY, width, height));
  const range = page.createRange();
  const runs = [];
  const walker = page.createTreeWalker(page.body, NodeFilter.SHOW_TEXT | NodeFilter.SHOW_ELEMENT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const parent = node.parentElement;
    if (parent.closest('svg, math, rt, rp, audio, video, details')) continue;
    if (['img', 'svg'].includes(node.localName)) {
      const picture = { picture: node, text: `the picture ${node.alt ?? ''}`, parent, rects: placed(node) };
      runs.push({ rects: picture.rects, things: () => [picture] });
    } else if (node.nodeType === Node.TEXT_NODE && /\S/.test(node.data)) {
      if (view.getComputedStyle(parent).visibility !== 'visible') continue;
      const measure = (start, end) => {
        range.setStart(node, start);
        range.setEnd(node, end);
        return placed(range);
      };
      let words;
      const things = () =>
        (words ??= Array.from(node.data.matchAll(TOKEN), ({ 0: text, index }) => ({
          text,
          parent,
          rects: measure(index, index + text.length),
          measure: (start, end) => measure(index + start, index + end),
          unspaced: () => unspacedAround(node, index),
        })));
      runs.push({ rects: measure(0, node.length), things });
    }
  }
  return { page, body: page.body, runs: runs.filter(({ rects }) => rects.length > 0), screens: [] };
}

function browserHyphenates(element) {
  const probe = element.ownerDocument.createElement('span');
  probe.style.cssText =
    'position: fixed; display: block; width: 0; line-height: 10px; overflow-wrap: normal; word-break: normal';
  probe.textContent = 'internationalisation';
  const breaks = element.appendChild(probe).offsetHeight > 15;
  probe.remove();
  return breaks;
}

/** A word may be broken at a soft hyphen, or where it runs without a space for longer than a line. */
function isBadlyBroken({ text, rects, measure, unspaced, parent }, vertical, line) {
  const [across, along] = vertical ? ['x', 'height'] : ['y', 'width'];
  const apart = (a, b) =>
    Math.abs(a[across] - b[across]) > Math.min(a.width, a.height, b.width, b.height, 8) / 2 + 4;
  if (rects.every((rect) => !apart(rect, rects[0]))) return false;
  if (unspaced().reduce((sum, rect) => sum + rect[along], 0) > 0.85 * line) return false;
  return (
    [...text.matchAll(/[^\u00ad]+/g)].some(({ 0: syllable, index }) => {
      // A first letter may be a drop cap.
      const [first, last] = [Math.min(index || 1, text.length - 1), index + syllable.length - 1].map((at) =>
        measure(at, at + 1).at(-1),
      );
      return first && last && apart(first, last);
    }) && !browserHyphenates(parent)
  );
}

function isDistorted(picture) {
  if (picture.localName === 'svg') {
    const { a, d } = picture.getScreenCTM();
    return picture.querySelector('image') !== null && Math.abs(a / d - 1) > 0.03;
  }
  const { naturalWidth, naturalHeight, clientWidth, clientHeight } = picture;
  const fit = picture.ownerDocument.defaultView.getComputedStyle(picture).objectFit;
  return fit === 'fill' && Math.abs(clientWidth / clientHeight / (naturalWidth / naturalHeight) - 1) > 0.03;
}

/** Checks the screen in view, and notes on each word how often its pieces were seen. Gives how much it shows. */
function checkScreen(part, report) {
  const view = part.page.defaultView;
  const screen = new DOMRect(view.scrollX, view.scrollY, view.innerWidth, view.innerHeight);
  const style = view.getComputedStyle(part.body);
  const vertical = style.writingMode.startsWith('vertical');
  const line =
    part.body[vertical ? 'clientHeight' : 'clientWidth'] - 2 * parseFloat(style.paddingInlineStart);
  const inks = [];
  const seen = [];
  for (const [order, run] of part.runs.entries()) {
    for (const thing of run.rects.some((rect) => crosses(rect, screen)) ? run.things() : []) {
      const boxes = thing.rects.map((rect) => (thing.picture ? rect : inkOf(rect, vertical)));
      const here = boxes.filter(
        (_, index) => crosses(thing.rects[index], screen) || inside(thing.rects[index], screen),
      );
      const shown = here.filter((box) => inside(box, screen));
      if (here.some((box) => !inside(box, screen) && crosses(box, screen))) report('cut off', thing);
      if (shown.length === 0) continue;
      thing.seen = (thing.seen ?? 0) + shown.length;
      if (thing.seen > boxes.length) report('shown twice', thing);
      if (thing.picture ? isDistorted(thing.picture) : isBadlyBroken(thing, vertical, line))
        report(thing.picture ? 'distorted' : 'broken', thing);
      if (thing.picture?.naturalWidth === 0 && thing.picture.src.startsWith('blob:'))
        report('not drawn', thing);
      // The box of a word with ruby includes what the ruby overhangs.
      if (thing.parent.closest('ruby')) continue;
      const over = inks.find((ink) => ink.order !== order && shown.some((box) => crosses(box, ink.box)));
      if (over) report(`printed over "${over.thing.text}"`, thing);
      inks.push(...shown.map((box) => ({ box, thing, order })));
      if (!standsAside(thing.parent, view) && !thing.picture) seen.push(order);
    }
  }
  const before = part.screens.at(-1);
  if (before && seen[0] < before.last) report('out of order', part.runs[seen[0]].things()[0]);
  if (seen.length > 0) part.screens.push({ first: seen[0], last: seen.at(-1) });
  const backgrounds = [...part.page.querySelectorAll('body, div, math, audio, video, summary')].filter(
    (element) =>
      (!element.matches('body, div') || view.getComputedStyle(element).backgroundImage !== 'none') &&
      (element !== part.body || screen.x + screen.y === 0) &&
      crosses(element.getBoundingClientRect(), new DOMRect(0, 0, screen.width, screen.height)),
  );
  return inks.length + backgrounds.length;
}

const asides = new WeakMap();

/** Cells, floats and the items of a grid lie beside other text, and so have no place in its order. */
function standsAside(element, view) {
  if (element.localName === 'body') return false;
  if (!asides.has(element)) {
    const { float, display } = view.getComputedStyle(element);
    asides.set(
      element,
      float !== 'none' || /table-cell|grid|flex/.test(display) || standsAside(element.parentElement, view),
    );
  }
  return asides.get(element);
}

/** Whatever lies between the first and the last screen that were seen of a part has to have been on one. */
function checkComplete({ runs, screens, fromStart }, toEnd, report) {
  const from = fromStart ? 0 : (screens[0]?.last ?? Infinity) + 1;
  const to = toEnd ? runs.length : (screens.at(-1)?.first ?? 0);
  for (const run of runs.slice(from, to))
    for (const thing of run.things())
      if ((thing.seen ?? 0) < thing.rects.length) report('never shown', thing);
}

/** Checks up to `limit` screens from a page on. Gives the faults, and how many screens and words it saw. */
async function checkScreens({ page, limit }) {
  const result = { faults: [], screens: 0, words: 0 };
  let place = await window.surface.call('goTo', { page });
  let part = null;
  const report = (fault, thing) =>
    result.faults.push(
      `page ${place.page}: ${thing ? `"${thing.text.replaceAll('\u00ad', '')}" is ` : ''}${fault}`,
    );
  let ended = false;
  while (!ended && result.screens++ < limit) {
    const stage = window.stage.contentWindow;
    const frame = [...stage.document.querySelectorAll('.screen.current iframe')].find(
      (each) => each.offsetWidth > 0,
    );
    const box = frame.getBoundingClientRect();
    if (!inside(box, new DOMRect(0, 0, stage.innerWidth, stage.innerHeight))) report('the page is cut off');
    // A fixed page is set by its publisher.
    const flows =
      frame.contentWindow.getComputedStyle(frame.contentDocument.documentElement).columnWidth !== 'auto';
    if (part && part.body !== frame.contentDocument.body) {
      checkComplete(part, true, report);
      part = null;
    }
    if (flows) {
      part ??= { ...readPart(frame.contentDocument), fromStart: result.screens > 1 || page === 1 };
      const shown = checkScreen(part, report);
      result.words += shown;
      if (shown === 0) report('the screen is blank');
    }

    window.events.length = 0;
    await window.surface.call('turn', 'forward');
    const next = window.events.findLast(({ name, data }) => name === 'moved' && data.cause === 'forward')
      ?.data.place;
    // A section without anything to show has a page, and is passed over.
    if (next && (next.page < place.page || next.page > place.lastPage + 2))
      report(`followed by page ${next.page}`);
    ended = !next;
    place = next ?? place;
  }
  if (part) checkComplete(part, ended, report);
  return result;
}

Object.assign(window, { checkScreens });
