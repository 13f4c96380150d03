import { File, Paths } from 'expo-file-system';
import { writeFile } from '@testing/phone/files';
import { openedFile } from './opened-file';

const URL = 'content://com.android.providers.downloads.documents/document/msf%3A1000012';

afterEach(() => jest.restoreAllMocks());

it('names a file from "Open in" as its provider does, and leaves no copy', async () => {
  // As CopyMoveStrategy.kt does, a copy into a folder takes the provider's display name.
  jest
    .spyOn(File.prototype, 'copy')
    .mockImplementation(async (folder) => writeFile(folder, 'Salt.pdf', '%PDF-'));
  const file = await openedFile(URL);
  expect([file.name, await new File(file.url).text()]).toEqual(['Salt.pdf', '%PDF-']);
  file.release();
  expect(Paths.cache.list()).toEqual([]);
});

it('removes its own copy in the Inbox, and no other file that a link names', async () => {
  const copy = writeFile(Paths.document, 'Inbox/a.pdf', '%PDF-');
  const database = writeFile(Paths.document, 'SQLite/library.db', 'notes');
  for (const url of [copy.uri, copy.uri.replace('a.pdf', '../SQLite/library.db')])
    (await openedFile(url)).release();
  expect([copy.exists, database.exists]).toEqual([false, true]);
});

it('hands on a file that it can’t copy, so that the import reports it', async () => {
  jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('Permission denied'));
  expect((await openedFile(URL)).url).toBe(URL);
});
