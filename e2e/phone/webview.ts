/** The built surface as an iPhone runs it: in WebKit, from a file URL, over react-native-webview's bridge. */
import { execFileSync, spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, createReadStream, globSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { createInterface } from 'node:readline';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { serveFiles } from '@/platform/surface/serve-files';
import { createSurface } from '@/platform/surface/surface';
import { programPath } from '@testing/requirements';
import { removeFolder, scratchFolder } from '../support/server';
import { drive } from '../surface/host';
import { REMOVE_MISSING } from './missing-features';

/** Debian's own Python, which is the one that has python3-gi. */
const PYTHON = '/usr/bin/python3';

export const hasWebView = () => programPath('xvfb-run') && programPath('WebKitWebDriver');

/** The script that RNCWebViewImpl.m injects, and what the shared driver expects of a page. */
const BRIDGE = `if (window === top) {
  window.ReactNativeWebView = { postMessage: (data) => webkit.messageHandlers.ReactNativeWebView.postMessage(String(data)) };
  window.tell = (message) => webkit.messageHandlers.test.postMessage(JSON.stringify(message));
  window.stage = { contentDocument: document };
  window.events = [];
  window.calls = [];
  window.surface = { call: (name, input) => new Promise((resolve, reject) => tell({ name, input, call: calls.push({ resolve, reject }) - 1 })) };
  addEventListener('error', ({ message }) => tell({ uncaught: message }));
  addEventListener('unhandledrejection', ({ reason }) => tell({ uncaught: String(reason) }));
}`;

const nodeFileReader = {
  size: (url) => statSync(fileURLToPath(url)).size,
  async sha256(url) {
    const hash = createHash('sha256');
    await pipeline(createReadStream(fileURLToPath(url)), hash);
    return hash.digest('hex');
  },
  base64: async (url, start, length) =>
    (await buffer(createReadStream(fileURLToPath(url), { start, end: start + length - 1 }))).toString(
      'base64',
    ),
};

/** Copies the surface to beside the books, as the app does. A worker gets no injected script, so its file gets one. */
function installSurface(folder) {
  cpSync('public/surface', join(folder, 'surface'), { recursive: true });
  for (const path of globSync(join(folder, 'surface/*worker*.js')))
    writeFileSync(path, REMOVE_MISSING + readFileSync(path, 'utf8'));
  writeFileSync(join(folder, 'start.js'), REMOVE_MISSING + BRIDGE);
  return [pathToFileURL(join(folder, 'surface/index.html')).href, join(folder, 'start.js')];
}

/** The most memory that the page's process and the one that loads its files have held, in bytes, as Linux tells it. */
function peakMemory(group) {
  const processes = execFileSync('pgrep', ['-g', String(group), '^WebKit'], { encoding: 'utf8' });
  return processes
    .trim()
    .split('\n')
    .reduce(
      (sum, id) => sum + 1024 * /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${id}/status`, 'utf8'))[1],
      0,
    );
}

export async function openWebView() {
  const folder = scratchFolder();
  const child = spawn('xvfb-run', ['-a', PYTHON, 'e2e/phone/webview.py', ...installSurface(folder)], {
    detached: true,
    stdio: ['pipe', 'pipe', 'ignore'],
  });
  const ended = once(child, 'exit').then(() => {
    throw new Error('The WebView ended. It needs the packages python3-gi and gir1.2-webkit2-4.1.');
  });
  // It is also how a WebView that was closed ends.
  ended.catch(() => {});
  const run = (script) => child.stdin.write(`${JSON.stringify(script)}\n`);

  const app = createSurface();
  const reader = { ...nodeFileReader };
  app.connect((data) =>
    run(`window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}));`),
  );
  serveFiles(app, reader);
  app.on('moved', (data) => run(`void events.push(${JSON.stringify({ name: 'moved', data })})`));

  const evaluations = [];
  const uncaught = [];
  createInterface(child.stdout).on('line', (line) => {
    if (!line.startsWith('["')) return;
    const [handler, text] = JSON.parse(line);
    if (handler === 'ReactNativeWebView') return app.receive(text);
    const message = JSON.parse(text);
    if ('uncaught' in message) uncaught.push(message.uncaught);
    else if ('call' in message) {
      app.call(message.name, message.input).then(
        (output) => run(`calls[${message.call}].resolve(${JSON.stringify(output)})`),
        (error) => run(`calls[${message.call}].reject(new Error(${JSON.stringify(error.message)}))`),
      );
    } else if ('error' in message) evaluations[message.id].reject(new Error(message.error));
    else evaluations[message.id].resolve(message.value);
  });

  function evaluate(work, argument = null) {
    const result = Promise.withResolvers();
    const id = evaluations.push(result) - 1;
    run(`void (async () => (${work})(${JSON.stringify(argument)}))().then(
      (value) => tell({ id: ${id}, value }), (error) => tell({ id: ${id}, error: String(error) }))`);
    return Promise.race([result.promise, ended]);
  }

  /** Takes a path or `{ name, bytes }`. */
  function offer(file) {
    const path = typeof file === 'string' ? file : join(folder, file.name);
    if (file.bytes) writeFileSync(path, file.bytes);
    return { url: pathToFileURL(path).href, fileName: basename(path) };
  }

  await Promise.race([new Promise((resolve) => app.on('ready', resolve)), ended]);
  return {
    ...drive({ offer }, evaluate),
    offer,
    /** The app's reading of files, for a test to watch or to break. */
    reader,
    /** Errors that nothing in the page caught. */
    uncaught,
    peakMemory: () => peakMemory(child.pid),
    async close() {
      child.stdin.end();
      await ended.catch(() => {});
      removeFolder(folder);
    },
  };
}
