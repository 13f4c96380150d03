/** Where a library's native side does not do what its types suggest. */
import { waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { picker } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { photos } from 'expo-media-library';
import { keychain } from 'expo-secure-store';
import { sharing } from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';
import { openDatabase } from '@/platform/database';
import { deviceId } from '@/platform/device-id';
import { exportFile } from '@/platform/export-file';
import { pickFiles } from '@/platform/file-picker';
import { files, isStorageFull } from '@/platform/files';
import { watchIncomingFiles } from '@/platform/incoming-files';
import { saveMedia } from '@/platform/photos';
import { loadFonts } from '@/ui/fonts';
import { writeFile } from './files';

const content = new Uint8Array([1, 2, 3]);

afterEach(() => jest.restoreAllMocks());

it.each(['Emma [Illustrated] ^2', 'Moby Dick; Or, The Whale', 'ვეფხისტყაოსანი'])(
  'shares and saves a card of "%s", and keeps neither among the app’s documents',
  async (title) => {
    const card = { name: `${title}.png`, type: 'image/png', content };
    await exportFile(card);
    const shared = new File(sharing.shared[0]);
    expect([shared.name, await shared.bytes()]).toEqual([card.name, content]);
    await saveMedia(card);
    expect(photos.saved).toMatchObject([{ bytes: content }]);
    expect(Paths.document.list()).toEqual([]);
  },
);

it('keeps the old file, and closes the new one, when the storage fills up during a write', async () => {
  await files.write('books/a', content);
  const handles = Object.getPrototypeOf(new File(await files.url('books/a')).open());
  jest.spyOn(handles, 'writeBytes').mockRejectedValue(new Error('No space left on device'));
  const close = jest.spyOn(handles, 'close');
  expect(await files.write('books/a', new Uint8Array(9)).catch(isStorageFull)).toBe(true);
  expect([await files.bytes('books/a'), Paths.cache.list(), close.mock.calls.length]).toEqual([
    content,
    [],
    1,
  ]);
});

it('takes SQLite’s words on a phone for full storage', () => {
  for (const words of ['Error code 13: database or disk is full', 'Error code 10: disk I/O error'])
    expect(isStorageFull(new Error(words))).toBe(true);
});

it('stores the words after a NUL', async () => {
  const database = await openDatabase({});
  expect(await database.execute('SELECT ? AS note', ['before\0after'])).toEqual([
    { note: 'before\ufffdafter' },
  ]);
});

it('has a device id while the keychain fails, and the same one if it had one', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  keychain.fails = true;
  const id = await deviceId();
  expect([id, await deviceId()]).toEqual([expect.stringMatching(/^[\da-f]{12}$/), id]);
});

it('goes on without its typefaces when they can’t be loaded', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(Asset.prototype, 'downloadAsync').mockRejectedValue(new Error('ENOSPC'));
  await loadFonts();
  expect(warn).toHaveBeenCalledWith(new Error('ENOSPC'));
});

it('opens one picker for two taps, copies on no main thread of Android, and reports a picker’s failure', async () => {
  picker.assets = [{ uri: writeFile(Paths.cache, 'picked', 'a book').uri, name: 'a.epub' }];
  const picked = await Promise.all([pickFiles({ multiple: true }), pickFiles({ multiple: true })]);
  expect(picked).toMatchObject([[{ name: 'a.epub' }], []]);
  expect(picker.options.copyToCacheDirectory).toBe(Platform.OS === 'ios');

  jest.spyOn(console, 'error').mockImplementation(() => {});
  picker.error = new Error('Failed to read the selected document.');
  expect(await pickFiles({ multiple: true })).toMatchObject([{ failure: 'unreadable' }]);
});

it('takes a book that is shared while the one before is still being imported', async () => {
  const share = (name) => (sharing.incoming = [{ value: writeFile(Paths.cache, name, name).uri }]);
  const listen = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove() {} });
  const received = [];
  share('first');
  watchIncomingFiles({
    async receive([file]) {
      received.push(await new File(file.url).text());
      if (received.length > 1) return;
      share('second');
      listen.mock.lastCall[1]('active');
    },
  });
  await waitFor(() => expect([received, sharing.incoming]).toEqual([['first', 'second'], []]));
});
