import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { addHighlight, getHighlight } from '@/data/highlights/highlights';
import { setNote } from '@/data/highlights/notes';
import { getBook } from '@/data/library/books';
import { deleteBook } from '@/data/library/deletion';
import { getShelves } from '@/data/library/shelves';
import { SYNC_FOLDER } from '@/domain/sync-address';
import { programPath } from '@testing/requirements';
import { putBook } from '@testing/store';
import { ACCOUNT, startApache, startRclone } from '@testing/webdav-servers';
import { cloudKitTransport } from './cloudkit-transport';
import { connect, forgetRemote, syncRecords } from './engine';
import { FileSync } from './file-sync';
import { logTransport } from './log-transport';
import {
  addBookWithFiles,
  changeLogTransport,
  cloudKitStandIn,
  memoryFolder,
  nodeTransfer,
  openDevice,
  passage,
  recordsOf,
} from './testing/stand-ins';
import { webDavFolder } from './webdav';

const [rclone, apache] = [programPath('rclone'), programPath('apache2')];

async function overWebDav(starting) {
  const { url, stop } = await starting;
  const authorization = `Basic ${Buffer.from(`${ACCOUNT.user}:${ACCOUNT.password}`).toString('base64')}`;
  return {
    stop,
    empty: () =>
      fetch(`${url}/${encodeURIComponent(SYNC_FOLDER)}/`, { method: 'DELETE', headers: { authorization } }),
    transport: (local, id) =>
      logTransport(url, webDavFolder({ url, ...ACCOUNT }, nodeTransfer(local), id), randomUUID),
  };
}

const REMOTES = {
  'the change log': (files, log = []) => ({
    empty: () => log.splice(0),
    transport: (local) => changeLogTransport(log, memoryFolder(files, local)),
  }),
  'a folder': (files) => ({
    empty: () => files.clear(),
    transport: (local) => logTransport('folder', memoryFolder(files, local), randomUUID),
  }),
  CloudKit: (files, cloud = cloudKitStandIn()) => ({
    empty: () => (cloud.zone = null),
    transport: (local) => cloudKitTransport(cloud, memoryFolder(files, local)),
  }),
  ...(rclone && { rclone: () => overWebDav(startRclone(rclone)) }),
  ...(apache && { Apache: () => overWebDav(startApache(apache)) }),
};

const shelve = (device, id) =>
  device.write((writer) => writer.put('shelf', id, { name: `Shelf „${id}“`, sortKey: 'a0' }));
const syncAll = async (...devices) => {
  for (const device of devices) await device.sync();
};

describe.each(Object.keys(REMOTES))('sync through %s', (name) => {
  let remote, a, b;
  beforeEach(async () => {
    remote = await REMOTES[name](new Map());
    [a, b] = [await openDevice('a', remote.transport), await openDevice('b', remote.transport)];
    await a.write(async (writer) => {
      await putBook(writer, 'book');
      await addHighlight(writer, 'h', 'book', passage('Words'), 'yellow', 1);
    });
    await syncAll(a, b);
  });
  afterEach(() => remote.stop?.());

  it('keeps both of two notes written unaware of each other, and then lets one be replaced', async () => {
    await a.write((writer) => setNote(writer, 'h', 'From a', ''));
    await b.write((writer) => setNote(writer, 'h', 'From b', ''));
    await syncAll(a, b, a);
    const { note } = await getHighlight(a.store.db, 'h');
    expect(note.split('\n\n').sort()).toEqual(['From a', 'From b']);
    await a.write((writer) => setNote(writer, 'h', 'Settled', note));
    await syncAll(a, b);
    expect((await getHighlight(b.store.db, 'h')).note).toBe('Settled');
  });

  it.each([
    ['highlight', (writer) => writer.remove('highlight', 'h')],
    ['book', (writer) => deleteBook(writer, 'book')],
  ])('keeps a note whose %s was deleted unaware of it, until it is deleted knowingly', async (_, remove) => {
    await b.write((writer) => setNote(writer, 'h', 'Written offline', ''));
    await a.write(remove);
    await syncAll(a, b, a);
    for (const { store } of [a, b]) {
      expect(await getHighlight(store.db, 'h')).toMatchObject({ note: 'Written offline' });
      expect(await getBook(store.db, 'book')).not.toBeNull();
    }
    await a.write(remove);
    await syncAll(a, b, a);
    for (const { store } of [a, b]) expect(await getHighlight(store.db, 'h')).toBeNull();
  });

  it('deletes a book everywhere, unless a highlight was made unaware of that', async () => {
    await a.write((writer) => deleteBook(writer, 'book'));
    await a.sync();
    const c = await openDevice('c', remote.transport);
    await c.sync();
    expect(await getBook(c.store.db, 'book')).toBeNull();
    await b.write((writer) => addHighlight(writer, 'late', 'book', passage('More'), 'yellow', 2));
    await syncAll(b, a);
    expect(await getBook(a.store.db, 'book')).not.toBeNull();
    expect(await getHighlight(a.store.db, 'h')).not.toBeNull();
  });

  it('brings a new device everything after many rounds and a large batch', async () => {
    for (let round = 0; round < 25; round++) await shelve(a, `s${round}`).then(a.sync);
    await a.write(async (writer) => {
      for (let index = 0; index < 450; index++)
        await writer.put('setting', `key${index}`, { value: '1'.repeat(100) });
    });
    const c = await openDevice('c', remote.transport);
    await syncAll(a, b, c);
    for (const { store } of [b, c]) expect(await recordsOf(store)).toEqual(await recordsOf(a.store));
    expect((await a.transport.folder.list('log')).size).toBeLessThan(12);
  });

  it('tells a running device of a large batch whose sending a restart cut in two', async () => {
    await syncAll(a, b);
    await a.write(async (writer) => {
      for (let index = 0; index < 401; index++)
        await writer.put('setting', `key${index}`, { value: '1'.repeat(100) });
    });
    let pushes = 0;
    const cut = {
      ...a.transport,
      push: (...given) => (pushes++ ? Promise.reject(new Error('cut')) : a.transport.push(...given)),
    };
    await expect(syncRecords(a.store, cut)).rejects.toThrow('cut');
    await syncRecords(a.store, connect(a.store, remote.transport(a.local, 'a')));
    await b.sync();
    expect(await recordsOf(b.store)).toEqual(await recordsOf(a.store));
  });

  it.each(['an old', 'a new'])(
    'fills an emptied remote again when %s device finds it so, and deletes nothing',
    async (finder) => {
      await shelve(a, 'kept').then(a.sync).then(a.sync);
      await remote.empty();
      const c = await openDevice('c', remote.transport);
      if (finder === 'a new') {
        await c.sync();
        expect(await getShelves(c.store.db)).toEqual([]);
      }
      await syncAll(a, c);
      expect(await getShelves(c.store.db)).toHaveLength(1);
    },
  );

  it('passes on what a newer version wrote', async () => {
    const stamp = '00000000ffff-0000-newer';
    const record = { entity: 'flashcard', id: 'f', fields: { front: 'ა' }, stamps: { front: stamp } };
    await a.transport.push([record]);
    await b.sync();
    expect(await recordsOf(b.store)).toContainEqual(record);
  });

  it('fetches covers and wanted books ahead, and keeps no file whose hash is wrong', async () => {
    const wanted = await addBookWithFiles(a, 'Wanted', { wanted: true, size: 70_000 });
    const spoiled = await addBookWithFiles(a, 'Spoiled', { wanted: true });
    const other = await addBookWithFiles(a, 'Other');
    async function pass({ store, local, transport }) {
      const files = new FileSync({
        store,
        local,
        remote: transport.folder,
        mayGoOn: () => true,
        onChange() {},
        onTransferred() {},
      });
      await files.pass({ force: true }).then(() => files.idle());
    }
    await syncAll(a, b).then(() => pass(a));
    await a.transport.folder.write(spoiled.path, 'x'.repeat(spoiled.bytes.length));
    await pass(b);
    expect([...b.local.stored.keys()].sort()).toEqual(
      [wanted.path, wanted.cover, spoiled.cover, other.cover].sort(),
    );

    // The device with a sound copy hears of the damage, and sends that.
    await pass(a).then(() => pass(b));
    expect(b.local.stored.get(spoiled.path)).toEqual(spoiled.bytes);
  });
});

describe('CloudKit’s errors', () => {
  let cloud, a;
  const transport = (local) => cloudKitTransport(cloud, memoryFolder(new Map(), local));
  beforeEach(async () => {
    cloud = cloudKitStandIn();
    a = await openDevice('a', transport);
    await shelve(a, 'first').then(a.sync);
    await shelve(a, 'second');
  });

  it.each([
    ['save', 'quotaExceeded', { reason: 'quota' }],
    ['save', 'requestRateLimited', { reason: 'busy', retryAfterMs: 12_500 }],
    ['fetchChanges', 'networkUnavailable', { reason: 'offline' }],
    ['fetchChanges', 'notAuthenticated', { reason: 'account' }],
    ['fetchChanges', 'userDeletedZone', { reason: 'removed' }],
  ])('pauses when %s meets %s, and sends the queue afterwards', async (call, code, paused) => {
    cloud.failNext(call, code, paused.retryAfterMs && 'Slow down. retry after 12.5');
    await expect(a.sync()).rejects.toMatchObject(paused);
    expect(cloud.zone.size).toBe(1);
    await a.sync();
    expect([...cloud.zone.values()].map(({ name }) => name)).toEqual(['shelf:first', 'shelf:second']);
  });

  it('fetches everything again when its token has expired', async () => {
    cloud.failNext('fetchChanges', 'changeTokenExpired');
    await a.sync();
    expect(cloud.zone.size).toBe(2);
  });

  it('merges and saves again when a record changed between its pull and its push', async () => {
    const b = await openDevice('b', transport);
    await b.sync();
    await a.write((writer) => writer.update('shelf', 'first', { name: 'Renamed' }));
    await b.write((writer) => writer.update('shelf', 'first', { sortKey: 'a5' }));
    const { save } = cloud;
    cloud.save = (records) => Object.assign(cloud, { save }) && b.sync().then(() => save(records));
    await syncAll(a, b);
    expect(await getShelves(b.store.db)).toContainEqual({ id: 'first', name: 'Renamed', sortKey: 'a5' });
  });

  it('sends nothing to another iCloud user until the reader agrees', async () => {
    Object.assign(cloud, { user: 'someone else', zone: null });
    await expect(a.sync()).rejects.toMatchObject({ reason: 'accountChanged' });
    expect(cloud.zone).toBeNull();
    await forgetRemote(a.store).then(a.sync);
    expect(cloud.zone.size).toBe(2);
  });
});
