/**
 * Writes what this version stores into a new folder. A released one never changes. Bundle it to run it:
 * `npx esbuild testing/formats/write.ts --bundle --platform=node --format=esm --outfile=build/write.mjs && npx node build/write.mjs FOLDER`
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { writeBackup } from '@/sync/backup';
import { connect, syncRecords } from '@/sync/engine';
import { logTransport } from '@/sync/log-transport';
import { memoryFiles, memoryFolder, recordsOf, sha256 } from '@/sync/testing/stand-ins';
import { writeHistory } from '../reading-history';
import { openTestStore, putBook, spotIn } from '../store';

async function write(folder) {
  mkdirSync(folder);
  const [local, remote] = [memoryFiles(), new Map()];
  const store = await openTestStore({ path: join(folder, 'library.db'), deviceId: '0123456789ab' });
  await local.write(`books/${sha256('a book')}.epub`, 'a book');
  await store.write(async (writer) => {
    await writeHistory(writer, { books: 4, highlights: 4, days: 3, today: '2027-01-06' });
    await putBook(writer, sha256('a book'));
    await writer.put('label', 'blue', { name: 'იდეა' });
    await writer.put('setting', 'dailyGoal', { value: '20' });
    await writer.put('bookmark', 'bookmark', {
      bookId: sha256('a book'),
      ...spotIn(sha256('a book')),
      createdAt: 1,
    });
    await writer.put('entitlement', 'appStore', { active: true, expiresAt: 1, productId: 'yearly' });
    await writer.remove('highlight', 'highlight-1');
  });
  await syncRecords(
    store,
    connect(
      store,
      logTransport('folder', memoryFolder(remote, local), () => 'first'),
    ),
  );
  for (const [path, bytes] of remote) {
    mkdirSync(dirname(join(folder, 'sync', path)), { recursive: true });
    writeFileSync(join(folder, 'sync', path), bytes);
  }
  writeFileSync(join(folder, 'backup.zip'), await new Response(writeBackup(store, local)).bytes());
  writeFileSync(join(folder, 'records.json'), JSON.stringify(await recordsOf(store)));
  await store.close();
}

void write(process.argv[2]);
