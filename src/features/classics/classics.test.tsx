import { downloader } from '@kesha-antonov/react-native-background-downloader';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '@testing/phone/app';
import { standInSurface } from '@testing/phone/book';
import { useDownloads } from './downloads';

it('takes up a download that the system finished while the app was dead', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ json: async () => ({ version: '1', building: false }) });
  standInSurface();
  const app = await launchApp({ url: 'readingfocus://classic/84' });
  await fireEvent.press(await screen.findByRole('button', { name: 'Download' }));
  await waitFor(() =>
    expect(downloader.tasks).toMatchObject([
      { url: expect.stringMatching(/\/classics\/84\.epub$/), state: 'DOWNLOADING' },
    ]),
  );
  await app.kill();
  // A dead app has no state.
  useDownloads.setState({}, true);
  await downloader.tasks[0].done(() => {}).finish('a book');

  await launchApp({ url: 'readingfocus://classic/84' });
  await screen.findByRole('button', { name: 'Read' });
  expect([downloader.tasks.length, downloader.completed]).toEqual([1, ['84.epub']]);
});
