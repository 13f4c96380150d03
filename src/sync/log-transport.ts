/**
 * Sync through plain files. Each device writes only its own segments, and never changes one, so no two writers ever
 * meet. A segment holds whole records, so segments can be read in any order and any number of times.
 *
 * Every round lists the log, so that stays short: small segments are joined, and large ones go to the archive. For its
 * part of the archive a device keeps one marker in the log, whose name says how many segments that has.
 */
import * as v from 'valibot';
import { mergeFields, newestFirst } from '@/domain/merge';
import { keyOf, type StampedRecord } from '@/domain/record';
import { formatRecords } from '@/domain/record-file';
import { SyncPausedError, type RemoteFolder } from '@/platform/remote/types';
import { limitedFolder } from './limit';
import { isSegment, readSegment } from './segment';
import type { CreateTransport, Pulled, PullOptions } from './transport';

const LOG = 'log';
const ARCHIVE = 'archive';
const MARKER = /^log\/([^.]+)\.(\d+)(\.[\w-]+)?\.archived$/;
const STATE_KEY = 'log';
const COMPACT_AT = 20;
const LARGE_BYTES = 64 * 1024;
/** Stands for the size of a segment that was found damaged, so that the next pull takes it for lost. */
const DAMAGED_SIZE = -1;

const StateSchema = v.pipe(
  v.string(),
  v.parseJson(),
  /** By path. `own` has the size of each file that this device wrote. */
  v.object({ seen: v.array(v.string()), own: v.record(v.string(), v.number()) }),
);
type State = v.InferOutput<typeof StateSchema>;
type Apply = (records: StampedRecord[]) => Promise<void>;

const countFrom = (paths: Iterable<string>, prefix: string): number =>
  [...paths].filter((path) => path.startsWith(prefix)).length;

export const logTransport =
  (remoteId: string, unlimited: RemoteFolder, newId: () => string): CreateTransport =>
  ({ deviceId, notes, limit }) => {
    const folder = limitedFolder(unlimited, limit);
    const load = async (): Promise<State> =>
      v.parse(StateSchema, (await notes.get([STATE_KEY])).get(STATE_KEY) ?? '{"seen":[],"own":{}}');
    const save = (state: State) => notes.set([[STATE_KEY, JSON.stringify(state)]]);
    const isOwn = (path: string) => ['-', '.'].some((mark) => path.includes(`/${deviceId}${mark}`));
    /** The markers as they were when the archive was last read whole. It is read once in each run, to find damage. */
    let archiveReadAt: string | null = null;
    /** A segment went to the archive since the last marker. After a restart, the marker's count tells that. */
    let unmarked = false;

    async function pullFrom(
      name: string,
      apply: Apply,
      { thorough, skipDamaged }: PullOptions,
    ): Promise<Pulled & { paths: string[]; vanished: boolean }> {
      const [files, state] = await Promise.all([folder.list(name), load()]);
      const listed = new Map([...files].map(([file, size]) => [`${name}/${file}`, size]));
      const here = (path: string) => path.startsWith(`${name}/`);
      const seen = new Set(state.seen.filter((path) => !here(path) || listed.has(path)));
      const { own } = state;
      const found = { paths: [...listed.keys()], vanished: false, unread: undefined as Pulled['unread'] };
      let lost = Object.entries(own).some(
        ([path, size]) => here(path) && (!listed.has(path) || (listed.get(path) ?? size) !== size),
      );
      if (lost) return { ...found, lost };

      let gathered: StampedRecord[] = [];
      let changed = false;
      async function handOver(): Promise<void> {
        if (gathered.length > 0) await apply(newestFirst(gathered));
        if (changed) await save({ own, seen: [...seen] });
        [gathered, changed] = [[], false];
      }

      for (const [path, size] of listed) {
        // What this device wrote before it last started over is its to join and remove.
        if (MARKER.test(path) && isOwn(path) && !(path in own)) [own[path], changed] = [size ?? 1, true];
        const rereads = thorough && name === LOG && path in own;
        if (!isSegment(path) || (seen.has(path) && !rereads)) continue;
        const segment = await readSegment(folder, path, size);
        if (segment.state === 'read') {
          gathered = gathered.concat(segment.records);
          if (isOwn(path)) own[path] = segment.size;
          seen.add(path);
          changed = true;
          if (name === ARCHIVE) await handOver();
        } else if (segment.state === 'gone') found.vanished = true;
        else if (segment.state === 'failed') {
          found.unread = segment.cause;
          if (segment.cause.reason === 'timeout') break;
        } else if (path in own) lost = true;
        // All that it held is in the database, and has been sent again or is about to be.
        else if (isOwn(path)) await folder.remove(path);
        else if (skipDamaged) changed = Boolean(seen.add(path));
        else found.unread ??= new SyncPausedError('damagedLog', { detail: path });
      }
      await handOver();
      return { ...found, lost };
    }

    /** Writes a file of this device's, and then removes those that it takes the place of. */
    async function writeOwn(path: string, text: string, size: number, replaced: string[]): Promise<void> {
      const { seen, own } = await load();
      await folder.write(path, text);
      const stays = (other: string) => !replaced.includes(other);
      await save({
        seen: [...seen.filter(stays), ...(isSegment(path) ? [path] : [])],
        own: { ...Object.fromEntries(Object.entries(own).filter(([other]) => stays(other))), [path]: size },
      });
      // One that stays is found again by the next pull, and goes with the next joining or marker.
      for (const old of replaced) await folder.remove(old).catch(() => {});
    }

    async function append(records: StampedRecord[], joined: string[] = []): Promise<void> {
      const text = formatRecords(records);
      const size = new TextEncoder().encode(text).length;
      const path = `${size < LARGE_BYTES ? LOG : ARCHIVE}/${deviceId}-${newId()}.json`;
      unmarked ||= size >= LARGE_BYTES;
      if (size < LARGE_BYTES || joined.length === 0) return writeOwn(path, text, size, joined);
      // The other devices have to know of the joined segment before its parts go.
      await writeOwn(path, text, size, []);
      await markArchive(joined);
    }

    /** Renews this device's marker, if it has more in the archive than that says. */
    async function markArchive(replaced: string[] = []): Promise<void> {
      const own = Object.keys((await load()).own);
      const markers = own.filter((path) => MARKER.test(path));
      const marked = Math.max(0, ...markers.map((path) => Number(MARKER.exec(path)?.[2])));
      if (replaced.length === 0 && !unmarked && countFrom(own, `${ARCHIVE}/`) <= marked) return;
      const count = countFrom((await folder.list(ARCHIVE)).keys(), `${deviceId}-`);
      await writeOwn(`${LOG}/${deviceId}.${count}.${newId()}.archived`, '\n', 1, [...markers, ...replaced]);
      unmarked = false;
    }

    async function compact(): Promise<void> {
      const state = await load();
      const small = Object.entries(state.own).filter(([path]) => path.startsWith(LOG) && isSegment(path));
      if (small.length < COMPACT_AT) return;
      const latest = new Map<string, StampedRecord>();
      const joined: string[] = [];
      for (const [path, size] of small) {
        const segment = await readSegment(folder, path, size);
        if (segment.state === 'failed' && segment.cause.reason === 'timeout') break;
        if (segment.state === 'damaged')
          await save({ ...state, own: { ...state.own, [path]: DAMAGED_SIZE } });
        if (segment.state !== 'read') continue;
        for (const record of segment.records)
          latest.set(keyOf(record), mergeFields(latest.get(keyOf(record)) ?? record, record));
        joined.push(path);
      }
      if (joined.length > 1) await append([...latest.values()], joined);
    }

    return {
      folder,
      identify: async () => remoteId,
      async pull(apply, options = {}) {
        let log = await pullFrom(LOG, apply, options);
        // A segment that went between the listing and the reading was joined into one that was not listed yet.
        if (log.vanished) log = await pullFrom(LOG, apply, options);
        const { seen } = await load();
        const markers = log.paths.filter((path) => MARKER.test(path)).sort();
        const behind = markers.some((path) => {
          const [, device, count] = MARKER.exec(path) ?? [];
          return countFrom(seen, `${ARCHIVE}/${device}-`) < Number(count);
        });
        const due = !log.lost && (behind || options.thorough || archiveReadAt !== markers.join());
        const archive = due ? await pullFrom(ARCHIVE, apply, options) : null;
        const lost = log.lost || Boolean(archive?.lost);
        archiveReadAt = lost || archive?.unread ? null : markers.join();
        const unlisted = log.vanished ? new SyncPausedError('busy') : undefined;
        return { lost, unread: log.unread ?? archive?.unread ?? unlisted };
      },
      async push(records, options) {
        await append(records);
        if (options?.more) return [];
        await markArchive();
        // The changes are out. Joining only keeps the log short, and is tried again after the next push.
        await compact().catch(() => {});
        return [];
      },
    };
  };
