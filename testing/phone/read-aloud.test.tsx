import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { audio, setPlaying } from 'expo-audio';
import { finishUtterance, speech } from 'expo-speech';
import { launchApp, setAppState } from './app';
import { addBookToPhone, BOOK, BOOK_LINK, findPage, standInSurface } from './book';
import { device } from './device';

const sentence = (number) => ({ locator: String(number), text: `Satz ${number}.`, language: null });
const hears = (text) => waitFor(() => expect(speech.queue.map((each) => each.text)).toEqual([text]));

it('reads German aloud on a silenced phone, goes on when it is locked, and pauses for a call', async () => {
  speech.ringSwitchOff = true;
  const surface = standInSurface();
  device.surface.sentences = ({ after }) => [1, 2].map((step) => sentence(Number(after) + step));
  await addBookToPhone({ language: 'de-DE' });
  await launchApp({ url: BOOK_LINK });
  await findPage(1);
  await surface.tapCentre();
  await fireEvent.press(await screen.findByRole('button', { name: 'Read aloud' }));
  await hears('Satz 1.');
  expect(speech.said).toMatchObject([{ language: 'de-DE', audible: true }]);
  expect(audio).toMatchObject({ playing: true, lockScreen: { title: BOOK.title } });

  // A hidden WebView may never finish turning a page.
  device.surface.follow = () => new Promise(() => {});
  await setAppState('background');
  for (const next of [2, 3, 4, 5]) {
    await act(async () => finishUtterance());
    await hears(`Satz ${next}.`);
  }

  await act(async () => setPlaying(false));
  expect(speech.queue).toEqual([]);
  await act(async () => setPlaying(true));
  await hears('Satz 5.');

  await setAppState('active');
  await fireEvent.press(await screen.findByRole('button', { name: 'Stop reading aloud' }));
  await waitFor(() => expect(audio).toMatchObject({ playing: false, lockScreen: null }));
});
