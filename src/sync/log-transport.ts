/**
 * Sync through plain files. Each device writes only its own segments, and never changes one, so no two writers ever
 * meet. A segment holds whole records, so segments can be read in any order and any number of times.
 *
 * Every round lists the log, so that stays short: small segments are joined, and large ones go to the archive. For its
 * part of the archive a device keeps one marker in the log, whose name says how many segments that has.
 */
import * as v from 'valibot';
import { mergeFields } from '@/domain/merge';
import { keyOf, type StampedRecord } from '@/domain/record';
import { formatRecords, NewerFormatError, parseRecords } from '@/domain/record-file';
import { SyncPausedError, type RemoteFolder } from '@/platform/remote/types';
import type { CreateTransport } from './transport';

const LOG = 'log';
const ARCHIVE = 'archive';
const MARKER = /^log\/(.+)\.(\d+)\.archived$/;
const STATE_KEY = 'log';
const COMPACT_AT = 20;
const LARGE_BYTES = 64 * 1024;

const StateSchema = v.pipe(
  v.string(),
  v.parseJson(),
  /** By path. `own` has the size of each file that this device wrote. */
  v.object({ seen: v.array(v.string()), own: v.record(v.string(), v.number()) }),
);
type State = v.InferOutput<typeof StateSchema>;

const countFrom = (paths: Iterable<string>, prefix: string): number =>
  [...paths].filter((path) => path.startsWith(prefix)).length;

export const logTransport =
  (remoteId: string, folder: RemoteFolder, newId: () => string): CreateTransport =>
  ({ deviceId, notes }) => {
    const load = async (): Promise<State> =>
      v.parse(StateSchema, (await notes.get([STATE_KEY])).get(STATE_KEY) ?? '{"seen":[],"own":{}}');
    const save = (state: State) => notes.set([[STATE_KEY, JSON.stringify(state)]]);
    /** The archive is also looked over once in each run of the app, for damage. */
    let archiveChecked = false;

    /** Null for one that is gone, or that is damaged or still on its way. */
    async function read(path: string): Promise<StampedRecord[] | null> {
      const text = await folder.read(path);
      try {
        return text === null ? null : parseRecords(text);
      } catch (error) {
        if (error instanceof NewerFormatError) throw new SyncPausedError('newerFormat');
        return null;
      }
    }

    async function pullFrom(
      name: string,
      apply: (records: StampedRecord[]) => Promise<void>,
    ): Promise<{ paths: string[]; lost: boolean }> {
      const [files, state] = await Promise.all([folder.list(name), load()]);
      const listed = new Map([...files].map(([file, size]) => [`${name}/${file}`, size]));
      const here = (path: string) => path.startsWith(`${name}/`);
      const seen = new Set(state.seen.filter((path) => !here(path) || listed.has(path)));
      for (const path of listed.keys()) {
        const records = path.endsWith('.json') && !seen.has(path) && (await read(path));
        if (!records) continue;
        await apply(records);
        await save({ ...state, seen: [...seen.add(path)] });
      }
      const lost = Object.entries(state.own).some(
        ([path, size]) => here(path) && (!listed.has(path) || (listed.get(path) ?? size) !== size),
      );
      return { paths: [...listed.keys()], lost };
    }

    async function append(records: StampedRecord[], joined: string[] = []): Promise<void> {
      const [text, { seen, own }] = [formatRecords(records), await load()];
      const size = new TextEncoder().encode(text).length;
      const path = `${size < LARGE_BYTES ? LOG : ARCHIVE}/${deviceId}-${newId()}.json`;
      const replaced = [...joined];
      await folder.write(path, text);
      own[path] = size;
      if (size >= LARGE_BYTES) {
        const marker = `${LOG}/${deviceId}.${countFrom(await folder.list(ARCHIVE).then((files) => files.keys()), `${deviceId}-`)}.archived`;
        replaced.push(...Object.keys(own).filter((other) => MARKER.test(other) && other !== marker));
        await folder.write(marker, '\n');
        own[marker] = 1;
      }
      await save({
        seen: [...seen.filter((other) => !joined.includes(other)), path],
        own: Object.fromEntries(Object.entries(own).filter(([other]) => !replaced.includes(other))),
      });
      for (const old of replaced) await folder.remove(old);
    }

    async function compact(): Promise<void> {
      const small = Object.keys((await load()).own).filter(
        (path) => path.startsWith(LOG) && !MARKER.test(path),
      );
      if (small.length < COMPACT_AT) return;
      const latest = new Map<string, StampedRecord>();
      const joined: string[] = [];
      for (const path of small) {
        const records = await read(path);
        for (const record of records ?? [])
          latest.set(keyOf(record), mergeFields(latest.get(keyOf(record)) ?? record, record));
        if (records) joined.push(path);
      }
      await append([...latest.values()], joined);
    }

    return {
      folder,
      identify: async () => remoteId,
      async pull(apply) {
        const log = await pullFrom(LOG, apply);
        const { seen } = await load();
        const behind = log.paths.some((path) => {
          const [, device, count] = MARKER.exec(path) ?? [];
          return device !== undefined && countFrom(seen, `${ARCHIVE}/${device}-`) < Number(count);
        });
        const archive = behind || !archiveChecked ? await pullFrom(ARCHIVE, apply) : null;
        const lost = log.lost || Boolean(archive?.lost);
        archiveChecked = !lost;
        return { lost };
      },
      async push(records) {
        await compact();
        await append(records);
        return [];
      },
    };
  };
