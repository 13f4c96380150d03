/** A page that stands where the app would, and drives the built surface by its messages. */
import { buildSync } from 'esbuild';
import express from 'express';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { DEFAULT_APPEARANCE } from '@/domain/appearance';
import { listen } from '@testing/listen';

const SCRIPT = `
  import { createAppEnd } from '@protocol';
  const frame = document.querySelector('iframe');
  const surface = createAppEnd((message) => frame.contentWindow.postMessage(message));
  addEventListener('message', (event) => surface.receive(event.data));
  const events = [];
  for (const name of ['moved', 'reachedEnd', 'centreTapped', 'selected', 'highlightTapped', 'noteFollowed', 'outsideLinkTapped', 'pictureShown']) {
    surface.on(name, (data) => events.push({ name, data }));
  }
  frame.src = '/surface/index.html';
  Object.assign(window, { surface, events, stage: frame });`;

export async function serveHost() {
  const [script] = buildSync({
    stdin: { contents: SCRIPT, resolveDir: '.' },
    tsconfig: 'tsconfig.json',
    bundle: true,
    write: false,
  }).outputFiles;
  const books = [];
  const app = express()
    .get('/', (_, response) =>
      response.send(
        `<body style="margin: 0"><iframe style="position: fixed; width: 100%; height: 100%; border: 0"></iframe><script>${script.text}</script>`,
      ),
    )
    .get('/books/:index', (request, response) => response.end(books[request.params.index]))
    .use(express.static('public'));
  return {
    ...(await listen(app)),
    /** Serves a path or `{ name, bytes }`, and gives what `inspect` asks for. */
    offer(file) {
      const { name, bytes } =
        typeof file === 'string' ? { name: basename(file), bytes: readFileSync(file) } : file;
      return { url: `/books/${books.push(bytes) - 1}`, fileName: name };
    },
  };
}

export const presentation = (appearance = {}) => ({
  appearance: { ...DEFAULT_APPEARANCE, ...appearance },
  insets: { top: 48, right: 0, bottom: 44, left: 0 },
  reducedMotion: false,
  labels: {
    close: 'Close',
    note: 'Note',
    goToNote: 'Go to note',
    enlarge: 'Enlarge the table',
    pageNotDrawn: 'Not drawn',
    pageEmpty: 'Empty',
    figure: 'Figure',
    page: 'Page',
  },
});

/** The calls that tests share, over any browser's `evaluate(function, argument)`. */
export function drive(host, evaluate) {
  const call = (name, input = null) =>
    evaluate(([called, given]) => window.surface.call(called, given), [name, input]);
  const inspect = (file, password) => call('inspect', { ...host.offer(file), password });
  const driver = {
    evaluate,
    call,
    inspect,
    async open(file, { at = { page: 1 }, password = undefined, highlights = [], ...appearance } = {}) {
      const facts = await inspect(file, password);
      if (facts.refusal) throw new Error(`Refused: ${facts.refusal}`);
      const { id: editionId, format, title, sectionLengths } = facts;
      const marks = { highlights, bookmarks: [] };
      const { url } = host.offer(file);
      const opened = await call('open', {
        editionId,
        format,
        title,
        sectionLengths,
        url,
        password,
        at,
        marks,
        presentation: presentation(appearance),
      });
      return { ...opened, facts };
    },
    /** Closes the book and gives the surface a size, or with null that of the window. */
    resize: (size) =>
      evaluate(async (given) => {
        await window.surface.call('close', null);
        const { style } = window.stage;
        [style.width, style.height] = given ? [`${given.width}px`, `${given.height}px`] : ['100%', '100%'];
        await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      }, size),
    /** The place after a turn, or null at the book's end. */
    turn: (step = 'forward') =>
      evaluate(async (way) => {
        window.events.length = 0;
        await window.surface.call('turn', way);
        return window.events.findLast(({ name }) => name === 'moved')?.data.place ?? null;
      }, step),
    events: (name) =>
      evaluate(
        (wanted) => window.events.filter((event) => event.name === wanted).map(({ data }) => data),
        name,
      ),
    /** The characters that lie inside the screen in view, found by measuring each one. */
    textInView: () =>
      evaluate(() => {
        const screen = window.stage.contentDocument.querySelector('.screen.current');
        const frames = [...screen.querySelectorAll('iframe')].filter((frame) => frame.offsetWidth > 0);
        if (frames.length === 0) return screen.textContent;
        let text = '';
        for (const { contentDocument: page, contentWindow: view } of frames) {
          const inside = ({ x, y, width, height }) =>
            x + width / 2 > 0 &&
            x + width / 2 < view.innerWidth &&
            y + height / 2 > 0 &&
            y + height / 2 < view.innerHeight;
          const near = (box) =>
            box.right > 0 && box.left < view.innerWidth && box.bottom > 0 && box.top < view.innerHeight;
          const walker = page.createTreeWalker(page.body, NodeFilter.SHOW_TEXT);
          const range = page.createRange();
          while (walker.nextNode()) {
            const node = walker.currentNode;
            range.selectNodeContents(node);
            if (!near(range.getBoundingClientRect()) || node.parentElement.closest('rt, rp')) continue;
            for (let index = 0; index < node.length; index++) {
              range.setStart(node, index);
              range.setEnd(node, index + 1);
              const box = [...range.getClientRects()].findLast(({ width }) => width > 0);
              if (/\s/.test(node.data[index])) text += ' ';
              else if (box && inside(box)) text += node.data[index];
            }
          }
        }
        return text.replaceAll('\u00ad', '').replace(/\s+/g, ' ').trim();
      }),
  };
  return driver;
}
