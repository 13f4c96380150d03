import { createHash } from 'node:crypto';
import { openTestStore, putBook } from '@testing/store';
import { forAllRecords } from '@/data/sync/outgoing';
import { connect, syncRecords } from '../engine';

const bytesOf = async (content) => new Uint8Array(await new Response(content).arrayBuffer());
export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** A device's own files. A file's URL is its path. */
export function memoryFiles() {
  const stored = new Map();
  return {
    stored,
    url: async (path) => (stored.has(path) ? path : null),
    size: async (path) => stored.get(path)?.length ?? null,
    read: async (path) => new Response(stored.get(path)).body,
    write: async (path, content) => void stored.set(path, await bytesOf(content)),
    bytes: async (path) => stored.get(path),
    move: async (from, to) => void stored.set(to, stored.get(from)).delete(from),
    copyIn: async (url, path) => void stored.set(path, stored.get(url)),
    remove: async (path) => void stored.delete(path),
    list: async (folder) =>
      [...stored.keys()].filter((path) => path.startsWith(`${folder}/`)).map((path) => path.split('/')[1]),
    hash: async (url) => sha256(stored.get(url)),
  };
}

/** A remote folder over a map that several devices share. */
export const memoryFolder = (remote, local) => ({
  list: async (folder) =>
    new Map(
      [...remote]
        .filter(([path]) => path.startsWith(`${folder}/`))
        .map(([path, bytes]) => [path.split('/')[1], bytes.length]),
    ),
  read: async (path) => remote.get(path) ?? null,
  write: async (path, text) => void remote.set(path, await bytesOf(text)),
  remove: async (path) => void remote.delete(path),
  upload: async (path) => void remote.set(path, local.stored.get(path)),
  download: async (path, to) => remote.has(path) && Boolean(local.stored.set(to, remote.get(path))),
});

export const nodeTransfer = (local) => ({
  fresh: {},
  upload: async (url, headers, path, watch) =>
    (await fetch(url, { method: 'PUT', headers, body: local.stored.get(path), signal: watch?.signal }))
      .status,
  async download(url, headers, path, watch) {
    const response = await fetch(url, { headers, signal: watch?.signal });
    if (response.ok) await local.write(path, response.body);
    return response.status;
  },
});

/** The simplest remote: a log of changes, and a token that counts how much of it was read. */
export const changeLogTransport =
  (log, folder) =>
  ({ notes }) => ({
    folder,
    identify: async () => 'memory',
    async pull(apply) {
      const token = Number((await notes.get(['token'])).get('token') ?? 0);
      if (token > log.length) return { lost: true };
      const end = log.length;
      await apply(structuredClone(log.slice(token)));
      await notes.set([['token', String(end)]]);
      return { lost: false };
    },
    push: async (records) => (log.push(...structuredClone(records)), []),
  });

/** CloudKit with its rules: a zone, change tags, pages of changes and a limit on a batch. `failNext` raises one of its errors. */
export function cloudKitStandIn() {
  const fail = (code, message = code) => Promise.reject(Object.assign(new Error(message), { code }));
  const cloud = {
    user: 'reader',
    zone: null,
    changes: 0,
    batchLimit: 150,
    failures: [],
    failNext: (call, code, message) => cloud.failures.push({ call, code, message }),
    async check(call) {
      if (cloud.failures[0]?.call === call) {
        const { code, message } = cloud.failures.shift();
        await fail(code, message);
      }
      if (!cloud.zone) await fail('zoneNotFound');
    },
    account: async () => cloud.user,
    ensureZone: async () => void (cloud.zone ??= Object.assign(new Map(), { since: ++cloud.changes })),
    async fetchChanges(token) {
      await cloud.check('fetchChanges');
      if (token && Number(token) < cloud.zone.since) await fail('changeTokenExpired');
      const changed = [...cloud.zone.values()]
        .filter(({ system }) => Number(system) > Number(token))
        .sort((a, b) => a.system - b.system);
      const records = changed.slice(0, 100);
      return {
        records,
        token: records.at(-1)?.system ?? token ?? String(cloud.zone.since),
        more: changed.length > records.length,
      };
    },
    async save(records) {
      await cloud.check('save');
      if (records.length > cloud.batchLimit) await fail('limitExceeded');
      const outcome = { saved: [], conflicts: [] };
      for (const record of records) {
        const theirs = cloud.zone.get(record.name);
        if (theirs && theirs.system !== record.system) outcome.conflicts.push(theirs);
        else
          outcome.saved.push(
            cloud.zone.set(record.name, { ...record, system: String(++cloud.changes) }).get(record.name),
          );
      }
      return outcome;
    },
  };
  return cloud;
}

export async function recordsOf(store) {
  const all = [];
  await forAllRecords(store.db, (records) => void all.push(...records));
  return all;
}

/** `remote(local, deviceId)` makes this device's transport. */
export async function openDevice(deviceId, remote, now = undefined) {
  const [store, local] = [await openTestStore({ deviceId, now }), memoryFiles()];
  const device = {
    store,
    local,
    write: (work) => store.write(work),
    transport: connect(store, remote(local, deviceId)),
  };
  return Object.assign(device, { sync: () => syncRecords(store, device.transport) });
}

/** The smallest thing that passes for a whole JPEG. */
export const COVER = Uint8Array.of(0xff, 0xd8, 1, 2, 3, 0xff, 0xd9);

/** Gives a device a book with a file and a cover, both its own. Returns its id and the file's path. */
export async function addBookWithFiles({ store, local }, title, { size = 2000, ...fields } = {}) {
  const bytes = new Uint8Array(Buffer.alloc(size, `${title} `));
  const id = sha256(bytes);
  await local.write(`books/${id}.epub`, bytes);
  await local.write(`covers/${id}.jpg`, COVER);
  await store.write((writer) =>
    putBook(writer, id, { title, fileBytes: size, coverColor: '#123456', ...fields }),
  );
  return { id, path: `books/${id}.epub`, cover: `covers/${id}.jpg`, bytes };
}

export const readable = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
});

export const passage = (text) => ({
  locator: 'pdf:1',
  page: 1,
  pagesBefore: 0,
  chapter: '',
  text,
  before: '',
  after: '',
});
