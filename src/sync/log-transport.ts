/**
 * Sync through plain files. Each device writes only its own log segments, and never changes one, so no two writers
 * ever meet. A segment holds whole records, so segments can be read in any order and any number of times.
 */
import * as v from 'valibot';
import { mergeFields } from '@/domain/merge';
import { formatRecords, keyOf, NewerFormatError, parseRecords, type StampedRecord } from '@/domain/record';
import { SyncPausedError, type RemoteFolder } from '@/platform/remote/types';
import type { CreateTransport } from './transport';

const FOLDER = 'log';
const STATE_KEY = 'log';
/** A device joins its small segments once it has this many. Large ones stay, so that the cost never grows with the library. */
const COMPACT_AT = 20;
const SMALL_BYTES = 128 * 1024;

const StateSchema = v.pipe(
  v.string(),
  v.parseJson(),
  /** `own` has the size of each segment that this device wrote. */
  v.object({ seen: v.array(v.string()), own: v.record(v.string(), v.number()) }),
);
type State = v.InferOutput<typeof StateSchema>;

export const logTransport =
  (remoteId: string, folder: RemoteFolder, newId: () => string): CreateTransport =>
  ({ deviceId, notes }) => {
    const load = async (): Promise<State> =>
      v.parse(StateSchema, (await notes.get([STATE_KEY])).get(STATE_KEY) ?? '{"seen":[],"own":{}}');
    const save = (state: State) => notes.set([[STATE_KEY, JSON.stringify(state)]]);

    /** Null for one that is gone, or that is damaged or still on its way. */
    async function read(name: string): Promise<StampedRecord[] | null> {
      const text = await folder.read(`${FOLDER}/${name}`);
      try {
        return text === null ? null : parseRecords(text);
      } catch (error) {
        if (error instanceof NewerFormatError) throw new SyncPausedError('newerFormat');
        return null;
      }
    }

    async function append(records: StampedRecord[], replaced: string[] = []): Promise<void> {
      const [name, text, state] = [`${deviceId}-${newId()}.json`, formatRecords(records), await load()];
      await folder.write(`${FOLDER}/${name}`, text);
      const kept = Object.entries(state.own).filter(([own]) => !replaced.includes(own));
      await save({
        seen: [...state.seen, name],
        own: { ...Object.fromEntries(kept), [name]: new TextEncoder().encode(text).length },
      });
      for (const old of replaced) await folder.remove(`${FOLDER}/${old}`);
    }

    async function compact(): Promise<void> {
      const small = Object.entries((await load()).own).flatMap(([name, size]) =>
        size < SMALL_BYTES ? name : [],
      );
      if (small.length < COMPACT_AT) return;
      const latest = new Map<string, StampedRecord>();
      const joined: string[] = [];
      for (const name of small) {
        const records = await read(name);
        for (const record of records ?? [])
          latest.set(keyOf(record), mergeFields(latest.get(keyOf(record)) ?? record, record));
        if (records) joined.push(name);
      }
      await append([...latest.values()], joined);
    }

    return {
      folder,
      identify: async () => remoteId,
      async pull(apply) {
        const [listed, state] = await Promise.all([folder.list(FOLDER), load()]);
        const seen = new Set(state.seen.filter((name) => listed.has(name)));
        for (const name of listed.keys()) {
          const records = name.endsWith('.json') && !seen.has(name) && (await read(name));
          if (!records) continue;
          await apply(records);
          await save({ ...state, seen: [...seen.add(name)] });
        }
        return {
          lost: Object.entries(state.own).some(
            ([name, size]) => !listed.has(name) || (listed.get(name) ?? size) !== size,
          ),
        };
      },
      async push(records) {
        await compact();
        await append(records);
        return [];
      },
    };
  };
