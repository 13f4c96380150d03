import * as v from 'valibot';
import { getMeta, setMeta } from '@/data/meta';
import { query } from '@/data/query';
import type { Store } from '@/data/store';
import { BOOKS_FOLDER } from '@/domain/book-files';
import { deviceSetting } from '@/platform/device-settings';
import { newId } from '@/platform/ids';
import { iCloud, secret, syncedFolders, transfer, type RemoteFolder } from '@/platform/remote';
import { cloudKitTransport } from '@/sync/cloudkit-transport';
import { forgetRemote } from '@/sync/engine';
import { createLimit, limitedFolder } from '@/sync/limit';
import { logTransport } from '@/sync/log-transport';
import type { CreateTransport } from '@/sync/transport';
import type { WebDavAccount } from '@/sync/webdav';

const KEY = 'syncProvider';

/** `chosenAt` makes choosing the same one again a change, which starts it afresh. */
const ProviderSchema = v.object({
  kind: v.picklist(['off', 'icloud', 'webdav', 'folder']),
  /** The server's address, or the folder's name. */
  place: v.optional(v.string(), ''),
  user: v.optional(v.string(), ''),
  chosenAt: v.optional(v.number(), 0),
});
export type Provider = v.InferOutput<typeof ProviderSchema>;

export const getProvider = query(['meta'], async (db): Promise<Provider> => {
  const stored = await getMeta(db, KEY);
  return v.parse(ProviderSchema, stored ? JSON.parse(stored) : { kind: iCloud ? 'icloud' : 'off' });
});

export async function setProvider(
  store: Store,
  provider: v.InferInput<typeof ProviderSchema>,
  password: string | null = null,
): Promise<void> {
  await secret.set(password);
  await store.write(async (writer) => {
    await setMeta(writer.db, KEY, JSON.stringify({ ...provider, chosenAt: Date.now() }));
    writer.touch('meta');
  });
}

/** A copy outside the database, so that sync goes on after that was damaged. */
const lastProvider = deviceSetting(KEY, v.nullable(ProviderSchema), null);

/** For a database that was made anew. */
export async function resumeLastProvider(store: Store): Promise<void> {
  const provider = lastProvider.get();
  if (provider) await store.write(({ db }) => setMeta(db, KEY, JSON.stringify(provider)));
}

async function openWebDav(store: Store, account: WebDavAccount): Promise<RemoteFolder> {
  return (await import('@/sync/webdav')).webDavFolder(account, transfer, store.deviceId);
}

/** Rejects with the cause unless the account can list and make folders there. */
export async function tryWebDav(store: Store, account: WebDavAccount, signal: AbortSignal): Promise<void> {
  await limitedFolder(await openWebDav(store, account), createLimit(signal)).list(BOOKS_FOLDER);
}

const STARTED_KEY = 'syncProviderStarted';

/** Null when sync is off. A provider that was newly chosen gets everything sent to it. */
export async function transportFor(store: Store, provider: Provider): Promise<CreateTransport | null> {
  const { kind, place, user, chosenAt } = provider;
  lastProvider.set(provider);
  if ((await getMeta(store.db, STARTED_KEY)) !== String(chosenAt)) {
    await forgetRemote(store);
    await setMeta(store.db, STARTED_KEY, String(chosenAt));
  }
  if (kind === 'icloud' && iCloud) return cloudKitTransport(iCloud.cloudKit, iCloud.folder);
  if (kind === 'folder') return logTransport(`folder:${place}`, syncedFolders.open(), newId);
  if (kind !== 'webdav') return null;
  return logTransport(
    `webdav:${user}@${place}`,
    await openWebDav(store, { url: place, user, password: (await secret.get()) ?? '' }),
    newId,
  );
}
