import { randomUUID } from 'node:crypto';
import { existsSync, globSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { addHighlight } from '@/data/highlights/highlights';
import { getBook } from '@/data/library/books';
import { deleteBook } from '@/data/library/deletion';
import { DAY_MS } from '@/domain/duration';
import { SYNC_FOLDER } from '@/domain/sync-address';
import { startProxy } from '@testing/faulty-proxy';
import { programPath } from '@testing/requirements';
import { openTestStore, putPosition } from '@testing/store';
import { ACCOUNT, startRclone } from '@testing/webdav-servers';
import { logTransport } from './log-transport';
import { SyncRunner } from './runner';
import { addBookWithFiles, COVER, memoryFiles, nodeTransfer, passage } from './testing/stand-ins';
import { webDavFolder } from './webdav';

const rclone = programPath('rclone');

describe.skipIf(!rclone)('the runner, over HTTP through a faulty proxy', () => {
  let dav, proxy, runners;
  beforeEach(async () => {
    dav = await startRclone(rclone);
    [proxy, runners] = [await startProxy(dav.url), []];
  });
  afterEach(async () => {
    await Promise.all(runners.map((runner) => runner.stop()));
    [proxy, dav].forEach((server) => server.stop());
  });

  const onServer = (path) => join(dav.root, SYNC_FOLDER, path);
  const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 20 });
  const failuresOf = ({ status }) => status.files.map(({ title, failure }) => [title, failure?.reason]);

  async function openDevice(id, now = undefined) {
    const device = { store: await openTestStore({ deviceId: id, now }), local: memoryFiles(), states: [] };
    const folder = webDavFolder({ url: proxy.url, ...ACCOUNT }, nodeTransfer(device.local), id);
    return Object.assign(device, {
      start(patienceMs = undefined) {
        const report = (status) => device.states.push((device.status = status).state);
        const transport = logTransport('dav', folder, randomUUID);
        runners.push((device.runner = new SyncRunner({ ...device, transport, report, patienceMs })));
        return device;
      },
      reaches: (state) => eventually(() => expect(device.status.state).toBe(state)),
      syncNow: (state = 'current', options = {}) => (device.runner.syncNow(options), device.reaches(state)),
      highlight: (text) =>
        device.store.write((writer) => addHighlight(writer, text, 'book', passage(text), 'yellow', 1)),
      countHighlights: async () =>
        (await device.store.db.selectFrom('highlight').select('id').execute()).length,
    });
  }

  it('sends records and other books while one upload hangs, and sends that one after a timeout', async () => {
    const a = await openDevice('a');
    const [stuck, other] = [await addBookWithFiles(a, 'Stuck'), await addBookWithFiles(a, 'Other')];
    proxy.fault = ({ method, url }) => method === 'PUT' && url.includes(stuck.path) && 'hang';
    a.start(60_000);
    await eventually(() => expect(failuresOf(a)).toEqual([['Stuck', undefined]]));
    expect(existsSync(onServer(other.path))).toBe(true);
    const later = await addBookWithFiles(a, 'Added meanwhile');
    a.runner.wake();
    await eventually(() => expect(globSync([onServer('log/*.json'), onServer(later.path)])).toHaveLength(3));
    expect(a.states).not.toContain('current');
    await a.runner.stop();

    a.start(1000);
    await eventually(() => expect(failuresOf(a)).toEqual([['Stuck', 'timeout']]));
    proxy.fault = () => undefined;
    await a.reaches('current');
    expect(readFileSync(onServer(stuck.path))).toEqual(Buffer.from(stuck.bytes));
  });

  it.each([
    [413, 'tooLarge'],
    [500, 'down'],
    ['login', 'notKept'],
    ['cut', 'unreachable'],
  ])('names the book whose upload meets %s, sends the others, and sends it later', async (fault, reason) => {
    const a = await openDevice('a');
    const books = [];
    for (const title of ['First', 'Refused', 'Last']) books.push(await addBookWithFiles(a, title));
    proxy.fault = ({ method, url }) => method === 'PUT' && url.includes(books[1].path) && fault;
    await a.start().reaches('partial');
    expect(failuresOf(a)).toEqual([['Refused', reason]]);
    expect(books.map(({ path }) => existsSync(onServer(path)))).toEqual([true, false, true]);

    proxy.fault = () => undefined;
    await a.syncNow();
    expect(globSync(onServer('books/*')).sort()).toEqual(books.map(({ path }) => onServer(path)).sort());
  });

  it.each(['login', 'cut'])('keeps no download that meets %s, and fetches it later', async (fault) => {
    const [a, b] = [await openDevice('a'), await openDevice('b')];
    const book = await addBookWithFiles(a, 'Wanted', { wanted: true });
    await a.start().reaches('current');
    proxy.fault = ({ method, url }) => method === 'GET' && /\/(books|covers)\//.test(url) && fault;
    await b.start().reaches('partial');
    expect([...b.local.stored.keys()]).toEqual([]);
    proxy.fault = () => undefined;
    await b.reaches('current');
    expect(Object.fromEntries(b.local.stored)).toEqual({ [book.path]: book.bytes, [book.cover]: COVER });
  });

  it('keeps records in the queue while a login page answers their upload', async () => {
    const [a, b] = [await openDevice('a'), await openDevice('b')];
    await a.highlight('Words');
    for (const method of ['PUT', 'MOVE', 'PROPFIND']) {
      proxy.fault = (request) => request.method === method && 'login';
      if (!a.runner) a.start();
      await a.syncNow('paused');
    }
    expect(a.status.problem.reason).toBe('foreignPage');
    proxy.fault = () => undefined;
    await a.syncNow();
    await b.start().reaches('current');
    expect(await b.countHighlights()).toBe(1);
  });

  it('sends nothing more once it is stopped', async () => {
    const a = await openDevice('a');
    for (let index = 0; index < 30; index++) await addBookWithFiles(a, `Book ${index}`);
    proxy.fault = ({ method, url }) =>
      method === 'PUT' && !url.includes('/log/') && !url.includes('/archive/') && 'hang';
    a.start();
    const uploads = () => proxy.requests.filter(({ fault }) => fault).length;
    await eventually(() => expect(uploads()).toBe(3));
    await a.runner.stop();
    await eventually(() => expect(proxy.hanging).toBe(0));
    expect(uploads()).toBe(3);
  });

  it('says that a server which worked is hanging, failing or gone, and never that all is up to date', async () => {
    const a = await openDevice('a');
    await a.start(1500).reaches('current');
    a.states = [];
    const outages = {
      timeout: () => (proxy.fault = () => 'hang'),
      down: () => (proxy.fault = () => 500),
      unreachable: () => proxy.stop(),
    };
    for (const [reason, begin] of Object.entries(outages)) {
      begin();
      await a.syncNow('paused');
      expect(a.status.problem.reason).toBe(reason);
    }
    expect(a.states).not.toContain('current');
  });

  it('reports a damaged segment, goes on with the rest, and is whole again once its writer has looked', async () => {
    const [a, b] = [await openDevice('a'), await openDevice('b')];
    await a.highlight('First');
    await a.start().reaches('current');
    const [segment] = globSync(onServer('log/*.json'));
    await a.highlight('Second').then(() => a.syncNow());
    writeFileSync(segment, Buffer.alloc(statSync(segment).size));

    await b.highlight('Third');
    await b.start().reaches('paused');
    expect([b.status.problem.reason, await b.countHighlights()]).toEqual(['damagedLog', 2]);
    await a.syncNow();
    await b.syncNow();
    expect([await a.countHighlights(), await b.countHighlights()]).toEqual([3, 3]);

    writeFileSync(onServer('log/gone-for-good.json'), '{"format":2,"rec');
    await b.syncNow('paused');
    await b.syncNow('current', { skipDamaged: true });
  });

  it('gets every change out, and joins its segments, while a third of all reads fail', async () => {
    const [a, b] = [await openDevice('a'), await openDevice('b')];
    await a.start().reaches('current');
    proxy.fault = ({ method, url }) => method === 'GET' && parseInt(url.slice(-7, -5), 16) % 3 === 0 && 500;
    for (let index = 0; index < 26; index++) {
      await a.highlight(`Words ${index}`);
      a.runner.wake();
      await a.reaches('current');
    }
    expect(globSync(onServer('log/*.json')).length).toBeLessThan(24);
    proxy.fault = () => undefined;
    await b.start().reaches('current');
    expect(await b.countHighlights()).toBe(26);
  });

  it('sends a file again that went missing or was cut short, but not one that is damaged here', async () => {
    const [a, b] = [await openDevice('a'), await openDevice('b')];
    const books = [];
    for (const title of ['Missing', 'Cut', 'Damaged']) books.push(await addBookWithFiles(a, title));
    await a.start().reaches('current');
    [books[0].path, books[0].cover, books[2].path].forEach((path) => rmSync(onServer(path)));
    writeFileSync(onServer(books[1].path), 'half');
    await a.local.write(books[2].path, new Uint8Array(books[2].bytes.length));
    await b.start().reaches('partial');

    await a.syncNow('partial');
    expect(failuresOf(a)).toEqual([['Damaged', 'damagedHere']]);
    for (const { path, bytes } of books.slice(0, 2))
      expect(readFileSync(onServer(path))).toEqual(Buffer.from(bytes));
    await b.syncNow('partial');
    expect(failuresOf(b)).toEqual([['Damaged', 'notThere']]);
  });

  it('fetches a book or cover again that is damaged here, when the reader asks', async () => {
    const a = await openDevice('a');
    const book = await addBookWithFiles(a, 'Emma');
    await a.start().reaches('current');
    for (const path of [book.path, book.cover]) await a.local.write(path, '<html>Please sign in</html>');
    await a.syncNow();
    expect(Object.fromEntries(a.local.stored)).toEqual({ [book.path]: book.bytes, [book.cover]: COVER });
  });

  it('removes the files of a book 30 days after its deletion, and no others', async () => {
    let daysAgo = 40;
    const a = await openDevice('a', () => Date.now() - daysAgo * DAY_MS);
    const books = [];
    for (const title of ['Old', 'Recent', 'Kept']) books.push(await addBookWithFiles(a, title));
    await a.start().reaches('current');
    writeFileSync(onServer('books/unknown.epub'), 'No record knows this one');
    for (const [index, days] of [31, 29].entries()) {
      daysAgo = days;
      await a.store.write((writer) => deleteBook(writer, books[index].id));
    }
    await a.syncNow();
    const left = [...books.slice(1).flatMap(({ path, cover }) => [path, cover]), 'books/unknown.epub'];
    expect(globSync(onServer('{books,covers}/*')).sort()).toEqual(left.map(onServer).sort());
  });

  it('asks nothing about books or covers for opening a book and turning a page', async () => {
    const a = await openDevice('a');
    const { id } = await addBookWithFiles(a, 'Open');
    await a.start().reaches('current');
    proxy.requests = [];
    await a.store.write((writer) =>
      writer.update('book', id, { openedAt: 5 }).then(() => putPosition(writer, id)),
    );
    await a.reaches('current');
    expect((await getBook(a.store.db, id)).openedAt).toBe(5);
    expect(proxy.requests.map(({ method, url }) => `${method} ${url.split('/')[2]}`)).toEqual(
      ['PROPFIND', 'PUT', 'PROPFIND', 'MOVE'].map((method) => `${method} log`),
    );
  });
});
