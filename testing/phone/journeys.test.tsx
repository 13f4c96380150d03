/** The logic that leans most on the runtime, through the real screens, with only the globals that a phone has. */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { picker } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { sharing } from 'expo-sharing';
import { createHash, randomBytes } from 'node:crypto';
import { bookPath } from '@/domain/book-files';
import { i18n } from '@/i18n';
import { deviceId } from '@/platform/device-id';
import { folderAt } from '@/platform/files/location';
import { files } from '@/platform/files';
import { programPath } from '../requirements';
import { ACCOUNT, startRclone } from '../webdav-servers';
import { launchApp } from './app';
import { findPage, standInSurface } from './book';
import { device, resetDevice } from './device';
import { resetFiles, writeFile } from './files';

const BYTES = new Uint8Array(randomBytes(2_000_000));
const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');
const ID = hashOf(BYTES);
const PATH = bookPath({ id: ID, format: 'epub' });
/** The marks with which one begins and ends, in base64. */
const JPEG = '/9j/2Q==';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const openSettings = () => launchApp({ url: 'readingfocus://settings' });

function pick(name, bytes) {
  picker.assets = [{ name, size: bytes.length, uri: writeFile(Paths.cache, name, bytes).uri }];
}

function setUpSurface() {
  const surface = standInSurface();
  const facts = device.surface.inspect();
  Object.assign(device.surface, {
    inspect: () => ({ ...facts, id: ID, fileBytes: BYTES.length, cover: JPEG, coverColor: '#804020' }),
    hash: ({ url }) => new File(url).digest('SHA-256'),
  });
  return surface;
}

async function importAndRead() {
  const surface = setUpSurface();
  const app = await launchApp();
  pick('Salz & Licht.epub', BYTES);
  await press('Import a file');
  await findPage(1);
  await surface.readPage();
  await app.kill();
}

async function takeAnotherPhone(app) {
  await app.kill();
  resetDevice();
  resetFiles();
  setUpSurface();
}

/** Opens the book on this phone, where it has to be whole and at the page that was read on the other. */
async function expectBookAtItsPage(app) {
  await app.kill();
  await launchApp({ url: `readingfocus://read/${ID}` });
  await findPage(2);
  expect(hashOf(await new File(await files.url(PATH)).bytes())).toBe(ID);
}

afterEach(() => jest.restoreAllMocks());

it('imports a book, exports a backup in few native reads, and restores it on another phone', async () => {
  await importAndRead();
  let app = await openSettings();
  const reads = jest.spyOn(Object.getPrototypeOf(new File(await files.url(PATH)).open()), 'readBytes');
  await press(/^Export a backup/);
  await waitFor(() => expect(sharing.shared).toHaveLength(1));
  expect(reads.mock.calls.length).toBeLessThan(50);
  const backup = await new File(sharing.shared[0]).bytes();

  await takeAnotherPhone(app);
  app = await openSettings();
  pick('backup.zip', backup);
  await press(/^Restore from a backup/);
  await waitFor(async () => expect(await files.size(PATH)).toBe(BYTES.length));
  await expectBookAtItsPage(app);
});

it('opens on a phone that was restored without the books and the keychain, as Android’s cloud does', async () => {
  await importAndRead();
  const oldId = await deviceId();
  device.keychain.clear();
  folderAt('books').parentDirectory.delete();
  await launchApp({ url: `readingfocus://read/${ID}` });
  await screen.findByText(i18n.t('sync.files.missing'));
  expect(await deviceId()).not.toBe(oldId);
});

const rclone = programPath('rclone');

(rclone ? it : it.skip)('syncs a book and its place to another phone over WebDAV', async () => {
  const server = await startRclone(rclone);
  async function connect() {
    const app = await openSettings();
    await press(/^WebDAV/);
    await type('Server address', server.url);
    await type('User name', ACCOUNT.user);
    await type('Password', ACCOUNT.password);
    await press('Connect');
    await waitFor(() => expect(screen.getByTestId('sync-status')).toHaveTextContent(/Up to date/));
    return app;
  }
  try {
    await importAndRead();
    await takeAnotherPhone(await connect());
    await expectBookAtItsPage(await connect());
  } finally {
    server.stop();
  }
});
