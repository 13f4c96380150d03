import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { launchApp } from '@testing/phone/app';
import { addBookToPhone, BOOK, standInSurface } from '@testing/phone/book';
import { writeFile } from '@testing/phone/files';
import { DAMAGED_FOLDER } from '@/platform/database';
import { deviceSetting } from '@/platform/device-settings';
import { files } from '@/platform/files';
import { writeCopy } from '@/sync/device-copy';
import * as v from 'valibot';

const spoil = () => writeFile(Paths.document, 'SQLite/library.db', 'junk');
const setBack = () => deviceSetting('savedClock', v.string(), '').set('ffffffffffff-0000-phone');

it.each([
  ['can’t be opened, from the copy', (store) => writeCopy(store, files, Date.now()).then(spoil)],
  ['has lost its latest changes, from what is left', setBack],
])('rebuilds a database that %s, and says so once', async (_, damage) => {
  standInSurface();
  await damage(await addBookToPhone());
  const app = await launchApp();
  await screen.findByText(/now: 1 book, 0 highlights/);
  expect(await files.list(DAMAGED_FOLDER)).toEqual([expect.stringMatching(/library\.db$/)]);
  expect(await files.list('books')).toHaveLength(1);
  await fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await waitFor(() => expect(screen.queryByTestId('recovery')).toBeNull());
  await app.kill();

  await launchApp();
  await screen.findAllByText(BOOK.title);
  expect(screen.queryByTestId('recovery')).toBeNull();
  expect(await files.list(DAMAGED_FOLDER)).toHaveLength(1);
});
