/**
 * Writes what this version stores into a new folder. A released one never changes. Bundle it to run it:
 * `npx esbuild testing/formats/write.ts --bundle --platform=node --format=esm --outfile=build/write.mjs && npx node build/write.mjs FOLDER`
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { getReading } from '@/data/reading/readings';
import { addTime } from '@/domain/slices';
import { gatherFiles, writeBackup } from '@/sync/backup';
import { connect, syncRecords } from '@/sync/engine';
import { logTransport } from '@/sync/log-transport';
import { memoryFiles, memoryFolder, recordsOf, sha256 } from '@/sync/testing/stand-ins';
import { generatedBookId, writeHistory } from '../reading-history';
import { openTestStore, putBook, spotIn } from '../store';

/** One of each thing that a generated history lacks. */
async function writeRarerRecords(writer) {
  const [bookId, start] = [sha256('a book'), new Date(2027, 0, 6, 9).getTime()];
  const slices = addTime([], start, start + 600_000);
  await putBook(writer, bookId, { series: 'A Series', seriesNumber: 2, subjects: ['Sea'], paperPages: 240 });
  await writer.put('label', 'blue', { name: 'იდეა' });
  await writer.put('setting', 'dailyGoal', { value: '20' });
  await writer.put('bookmark', 'bookmark', { bookId, ...spotIn(bookId, { pageLabel: 'iv' }), createdAt: 1 });
  await writer.put('highlight', 'word', {
    bookId,
    ...spotIn(bookId, { text: 'harbour' }),
    labelId: 'yellow',
    note: '',
    noteReplaces: [],
    meaning: 'a sheltered port',
    createdAt: 2,
  });
  await writer.put('thought', 'thought', { text: 'Water the ferns', createdAt: start });
  await writer.put('focusSession', 'focus', {
    bookId,
    start,
    end: start + 600_000,
    plannedMinutes: 10,
    slices,
    attention: { slices, timesLeft: 0, longestMs: 600_000 },
  });
  const finished = await getReading(writer.db, generatedBookId(0));
  await writer.update('reading', finished.id, { rating: 4, closingLine: 'Schön.' });
  await writer.put('entitlement', 'appStore', { active: true, expiresAt: 1, productId: 'yearly' });
  await writer.remove('highlight', 'highlight-1');
}

async function write(folder) {
  mkdirSync(folder);
  const [local, remote] = [memoryFiles(), new Map()];
  const store = await openTestStore({ path: join(folder, 'library.db'), deviceId: '0123456789ab' });
  await local.write(`books/${sha256('a book')}.epub`, 'a book');
  await store.write(async (writer) => {
    await writeHistory(writer, { books: 4, highlights: 4, days: 3, today: '2027-01-06' });
    await writeRarerRecords(writer);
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
  const { paths } = await gatherFiles(store, local, { fetch: null, onProgress() {} });
  writeFileSync(join(folder, 'backup.zip'), await new Response(writeBackup(store, local, paths)).bytes());
  writeFileSync(join(folder, 'records.json'), JSON.stringify(await recordsOf(store)));
  await store.close();
}

void write(process.argv[2]);
