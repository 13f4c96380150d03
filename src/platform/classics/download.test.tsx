import { downloader } from '@kesha-antonov/react-native-background-downloader';
import { File } from 'expo-file-system';
import { network } from 'expo-network';
import { AppState } from 'react-native';
import { createDownload } from './download';
import { STALL_MS } from './types';

let onAppState;
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const states = () => downloader.tasks.map(({ state }) => state);

/** Resolves once it is under way. `outcome` is the file's text, or the error's message. */
async function attempt(download) {
  const outcome = download
    .attempt(() => {}, new AbortController().signal)
    .then(
      ({ url }) => new File(url).text(),
      (error) => error.message,
    );
  await pass(0);
  return { outcome };
}

async function stall(download, received) {
  const { outcome } = await attempt(download);
  if (received) await downloader.tasks.at(-1).receive(received);
  await pass(STALL_MS);
  expect(await outcome).toMatch(/stalled/);
}

const book = (id = 84) => createDownload(`${id}.epub`, `https://example.org/${id}.epub`);

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    onAppState = listener;
    return { remove() {} };
  });
});
afterEach(() => jest.useRealTimers());

it('starts anew when the first byte never came', async () => {
  const download = book();
  await stall(download);
  await attempt(download);
  expect(states()).toEqual(['STOPPED', 'DOWNLOADING']);
});

it('keeps what has come while offline, and starts anew when resuming brings nothing online', async () => {
  const download = book();
  await stall(download, 'a b');
  network.type = 'NONE';
  await stall(download);
  expect(states()).toEqual(['PAUSED']);
  network.type = 'UNKNOWN';
  await stall(download);
  expect(states()).toEqual(['STOPPED']);
});

it('finishes after a pause during which another download began', async () => {
  const download = book();
  await stall(download, 'a b');
  await attempt(book(11));
  const { outcome } = await attempt(download);
  await downloader.tasks[0].finish('a book');
  expect(await outcome).toBe('a book');
});

it('never takes the part before a cut for the book', async () => {
  const download = book();
  const cut = await attempt(download);
  await downloader.tasks[0].receive('a b');
  downloader.tasks[0].fail('Connection reset');
  expect(await cut.outcome).toBe('Connection reset');
  const { outcome } = await attempt(download);
  await downloader.tasks[1].finish('a book');
  expect(await outcome).toBe('a book');
});

it('does not count the time in the background as a stall', async () => {
  const { outcome } = await attempt(book());
  onAppState((AppState.currentState = 'background'));
  await pass(3 * STALL_MS - 1);
  onAppState((AppState.currentState = 'active'));
  await pass(STALL_MS - 1);
  await downloader.tasks[0].finish('a book');
  expect(await outcome).toBe('a book');
});
