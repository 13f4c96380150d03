/**
 * One round of sync. It guarantees that a record stays unsent until the remote has it, that nothing from the remote is
 * forgotten before it is stored, and that nothing the remote lacks is ever taken for a deletion.
 */
import { getMeta, setMeta } from '@/data/meta';
import type { Store } from '@/data/store';
import { mergeRecords } from '@/data/sync/incoming';
import { notesIn } from '@/data/sync/notes';
import { getUnsent, markSent, resendEverything } from '@/data/sync/outgoing';
import { settle } from '@/data/sync/settle';
import { SyncPausedError } from '@/platform/remote/types';
import { createLimit } from './limit';
import type { CreateTransport, Pulled, PullOptions, Transport } from './transport';

const REMOTE_KEY = 'syncRemote';
/** CloudKit takes no more in one request. */
const PUSH_RECORDS = 400;
const MAX_CONFLICT_ROUNDS = 5;

export const connect = (
  store: Store,
  create: CreateTransport,
  limit = createLimit(new AbortController().signal),
): Transport => create({ deviceId: store.deviceId, notes: notesIn(store.db), limit });

/** The next round takes whatever remote it finds for a new one. This is the reader's consent to send everything there. */
export const forgetRemote = (store: Store): Promise<void> =>
  store.write(({ db }) => setMeta(db, REMOTE_KEY, null));

/** Everything is sent when it resolves. It gives what the pull found, since a file that can't be read stops nothing else. */
export async function syncRecords(
  store: Store,
  transport: Transport,
  options?: PullOptions,
): Promise<Pulled> {
  const [remote, known] = await Promise.all([transport.identify(), getMeta(store.db, REMOTE_KEY)]);
  if (known !== null && known !== remote) throw new SyncPausedError('accountChanged');
  const startOver = () =>
    store.write(({ db }) => resendEverything(db).then(() => setMeta(db, REMOTE_KEY, remote)));

  async function pull(): Promise<Pulled> {
    const pulled = await transport.pull((records) => mergeRecords(store, records, { more: true }), options);
    // What is damaged may never be read, but anything else will be at the next try.
    if (!pulled.unread || pulled.unread.reason === 'damagedLog') await settle(store);
    return pulled;
  }

  if (known === null) await startOver();
  let pulled = await pull();
  if (pulled.lost) pulled = { ...(await startOver().then(pull)), lost: true };

  for (let conflictRounds = 0; conflictRounds < MAX_CONFLICT_ROUNDS;) {
    const unsent = await getUnsent(store.db, PUSH_RECORDS + 1);
    const [batch, more] = [unsent.slice(0, PUSH_RECORDS), unsent.length > PUSH_RECORDS];
    if (batch.length === 0) return pulled;
    const refused = await transport.push(
      batch.map(({ record }) => record),
      { more },
    );
    await store.write(({ db }) =>
      markSent(
        db,
        batch.filter(({ record }) => !refused.includes(record)),
      ),
    );
    if (refused.length > 0) await pull().then(() => conflictRounds++);
    // What was changed meanwhile waits for the next round, so that a reader who keeps turning can't hold this one open.
    else if (!more) return pulled;
  }
  throw new SyncPausedError('busy');
}
