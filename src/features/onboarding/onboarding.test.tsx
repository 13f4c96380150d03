import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { sharing } from 'expo-sharing';
import { Platform } from 'react-native';
import { currentRoute, launchApp, openUrl, setAppState } from '@testing/phone/app';
import { BOOK, findPage, standInSurface } from '@testing/phone/book';
import { writeFile } from '@testing/phone/files';
import { system } from '@testing/phone/system';
import { bookPath } from '@/domain/book-files';
import { files } from '@/platform/files';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const findEmptyLibrary = () => screen.findByRole('button', { name: 'Browse classics' });

beforeEach(() => void standInSurface());

it('asks for notifications, offers Deep Focus on iOS, lands on the empty Library, and never comes back', async () => {
  const app = await launchApp({ onboarded: false });
  await press('Continue');
  if (Platform.OS === 'ios') {
    await press('Continue');
    await screen.findByRole('button', { name: /Allow Screen Time/ });
  }
  await press('Open my library');
  await findEmptyLibrary();
  await waitFor(() => expect(system.pending.size).toBeGreaterThan(28));
  await app.kill();

  await launchApp({ onboarded: false });
  await findEmptyLibrary();
  expect(currentRoute().name).toBe('Library');
});

it('shows the statistics switch even to someone who skips, and asks for nothing', async () => {
  await launchApp({ onboarded: false });
  await screen.findByRole('switch', { name: /statistics/i });
  await press('Skip');
  await findEmptyLibrary();
  expect(system.notificationAccess).toBe('undetermined');
});

describe('a book from another app is imported and opens at page 1', () => {
  const handOver = (path) => writeFile(Paths.cache, path, 'a book');

  async function expectOpenedFrom(file) {
    await findPage(1);
    expect(currentRoute()).toMatchObject({ name: 'Reader', params: { bookId: BOOK.id } });
    expect(await files.size(bookPath(BOOK))).toBe(6);
    await waitFor(() => expect(file.exists).toBe(false));
  }

  it('when shared with an app that was never opened', async () => {
    const file = handOver('shared/book.epub');
    sharing.incoming.push({ value: file.uri });
    await launchApp({ url: 'readingfocus://expo-sharing', onboarded: false });
    await expectOpenedFrom(file);
  });

  it('when shared with the running app', async () => {
    await launchApp();
    await findEmptyLibrary();
    const file = handOver('shared/book.epub');
    sharing.incoming.push({ value: file.uri });
    await setAppState('active');
    await expectOpenedFrom(file);
  });

  it('by "Open in" on an app that was never opened', async () => {
    const file = handOver('Inbox/book.epub');
    await launchApp({ url: file.uri, onboarded: false });
    await expectOpenedFrom(file);
  });

  it('by "Open in" on the running app', async () => {
    system.notificationAccess = 'granted';
    await launchApp();
    // The reminders show that the features' layers are up.
    await waitFor(() => expect(system.pending.size).toBeGreaterThan(0));
    const file = handOver('Inbox/book.epub');
    await openUrl(file.uri);
    await expectOpenedFrom(file);
  });
});
