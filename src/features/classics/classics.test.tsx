import { downloader } from '@kesha-antonov/react-native-background-downloader';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { formatCatalog } from '@/domain/catalog/entry';
import { STARTER_CATALOG } from '@/domain/catalog/starter';
import { STALL_MS } from '@/platform/classics/types';
import { launchApp } from '@testing/phone/app';
import { writeFile } from '@testing/phone/files';
import { standInSurface } from '@testing/phone/book';
import { refusalText } from '../refusal-text';
import { useDownloads } from './downloads';

it('takes up a download that the system finished while the app was dead', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ json: async () => ({ version: '1', building: false }) });
  // A spy would make Testing Library take the timers for fake ones.
  const { setTimeout: startTimer } = globalThis;
  const stallWatches = [];
  globalThis.setTimeout = (action, delay, ...rest) => {
    const timer = startTimer(action, delay, ...rest);
    if (delay === STALL_MS) stallWatches.push(timer);
    return timer;
  };
  standInSurface();
  const app = await launchApp({ url: 'readingfocus://classic/84' });
  await fireEvent.press(await screen.findByRole('button', { name: 'Download' }));
  await waitFor(() =>
    expect(downloader.tasks).toMatchObject([
      { url: expect.stringMatching(/\/classics\/84\.epub$/), state: 'DOWNLOADING' },
    ]),
  );
  await app.kill();
  // A dead app has no state, and no watch for a stall.
  globalThis.setTimeout = startTimer;
  stallWatches.forEach((timer) => clearTimeout(timer));
  useDownloads.setState({}, true);
  downloader.tasks[0].handlers = {};
  await downloader.tasks[0].finish('a book');

  await launchApp({ url: 'readingfocus://classic/84' });
  await screen.findByRole('button', { name: 'Read' });
  expect([downloader.tasks.length, downloader.completed]).toEqual([1, ['84.epub']]);
});

it('searches the bundled catalogue with the server out of reach, and previews a book without its summary', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'));
  const entries = STARTER_CATALOG.slice(0, 9).map((entry) => ({
    ...entry,
    pages: 30,
    subjects: ['Monsters'],
  }));
  writeFile(Paths.bundle, 'catalog.json', formatCatalog(entries));
  await launchApp({ url: 'readingfocus://classics' });
  await screen.findByRole('button', { name: 'One sitting: see all' });
  await screen.findByText('Connect to browse');
  await fireEvent.changeText(screen.getByRole('searchbox'), 'frankenstien');
  await waitFor(() => expect(screen.getAllByTestId('classic')).toHaveLength(1));
  await fireEvent.press(screen.getByTestId('classic'));
  await screen.findByText('45 min at your speed');
  expect(screen.getByText('Monsters')).toBeTruthy();
});

it('ends a download on full storage with that reason, and does not wait for a connection', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ json: async () => ({ version: '1', building: false }) });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchApp({ url: 'readingfocus://classic/84' });
  await fireEvent.press(await screen.findByRole('button', { name: 'Download' }));
  await waitFor(() => expect(downloader.tasks).toHaveLength(1));
  await act(async () => downloader.tasks[0].fail('write failed: ENOSPC (No space left on device)'));
  await screen.findByText(refusalText('storageFull'));
});
