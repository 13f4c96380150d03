import * as v from 'valibot';
import { MINUTE_MS, SECOND_MS } from '@/domain/duration';
import { keyOf, type StampedRecord } from '@/domain/record';
import { formatRecords, NewerFormatError, parseRecords } from '@/domain/record-file';
import {
  SyncPausedError,
  type CloudKit,
  type CloudRecord,
  type PauseReason,
  type RemoteFolder,
} from '@/platform/remote/types';
import { limitedFolder } from './limit';
import type { CreateTransport } from './transport';

/** CloudKit reports no progress, and has timeouts and retries of its own. */
const PATIENCE_MS = 2 * MINUTE_MS;
const TOKEN_KEY = 'token';
const REASONS: Record<string, PauseReason> = {
  networkUnavailable: 'offline',
  networkFailure: 'offline',
  notAuthenticated: 'account',
  quotaExceeded: 'quota',
  requestRateLimited: 'busy',
  serviceUnavailable: 'busy',
  zoneBusy: 'busy',
  userDeletedZone: 'removed',
};

const FailureSchema = v.object({ code: v.string(), message: v.string() });
const codeOf = (error: unknown): string => (v.is(FailureSchema, error) ? error.code : '');

function explain(error: unknown): never {
  if (error instanceof NewerFormatError) throw new SyncPausedError('newerFormat');
  if (!v.is(FailureSchema, error)) throw error;
  const seconds = /retry after ([\d.]+)/.exec(error.message)?.[1];
  throw new SyncPausedError(REASONS[error.code] ?? 'server', {
    detail: error.message,
    retryAfterMs: Number(seconds ?? 0) * SECOND_MS,
  });
}

/** One CloudKit record for each of the app's; all have one type, so that a new entity needs no new schema. */
export const cloudKitTransport =
  (cloud: CloudKit, folder: RemoteFolder): CreateTransport =>
  ({ notes, limit }) => {
    const call = <Result>(work: () => Promise<Result>) => limit(work, { patienceMs: PATIENCE_MS });
    const remember = (records: CloudRecord[]) =>
      notes.set(records.map(({ name, system }) => [`record:${name}`, system ?? '']));
    const unpack = (records: CloudRecord[]) =>
      records.flatMap(({ payload }) => {
        try {
          return parseRecords(payload);
        } catch (error) {
          if (error instanceof NewerFormatError) throw error;
          // CloudKit stores a record whole or not at all, so this is not one of the app's.
          return [];
        }
      });

    async function pull(apply: (records: StampedRecord[]) => Promise<void>): Promise<{ lost: boolean }> {
      let token = (await notes.get([TOKEN_KEY])).get(TOKEN_KEY) || null;
      if (!token) await call(() => cloud.ensureZone());
      for (let more = true; more;) {
        try {
          const page = await call(() => cloud.fetchChanges(token));
          await apply(unpack(page.records));
          await remember(page.records);
          ({ token, more } = page);
          await notes.set([[TOKEN_KEY, token]]);
        } catch (error) {
          // A token also expires when the zone was deleted and another device has made it anew.
          if (token && ['zoneNotFound', 'changeTokenExpired'].includes(codeOf(error))) return { lost: true };
          throw error;
        }
      }
      return { lost: false };
    }

    /** A conflict's own fields are not remembered here: that is done by the pull that merges it. */
    async function push(records: StampedRecord[]): Promise<StampedRecord[]> {
      const known = await notes.get(records.map((record) => `record:${keyOf(record)}`));
      try {
        const { saved, conflicts } = await call(() =>
          cloud.save(
            records.map((record) => ({
              name: keyOf(record),
              payload: formatRecords([record]),
              system: known.get(`record:${keyOf(record)}`) || null,
            })),
          ),
        );
        await remember(saved);
        return records.filter((record) => conflicts.some(({ name }) => name === keyOf(record)));
      } catch (error) {
        if (codeOf(error) !== 'limitExceeded' || records.length === 1) throw error;
        const half = records.length >> 1;
        return [...(await push(records.slice(0, half))), ...(await push(records.slice(half)))];
      }
    }

    return {
      folder: limitedFolder(folder, limit),
      async identify() {
        const account = await call(() => cloud.account()).catch(explain);
        if (!account) throw new SyncPausedError('account');
        return `icloud:${account}`;
      },
      pull: (apply) => pull(apply).catch(explain),
      push: (records) => push(records).catch(explain),
    };
  };
