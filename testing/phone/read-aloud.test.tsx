import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { audio, setPlaying } from 'expo-audio';
import { finishUtterance, speech } from 'expo-speech';
import { getFocusState, startFocus } from '@/data/focus/state';
import { hideTextSetting } from '@/features/focus';
import { launchApp, setAppState } from './app';
import { addBookToPhone, BOOK, BOOK_LINK, findPage, standInSurface } from './book';
import { device, toastWords } from './device';
import { passTime, setClock } from './system';

const SENTENCES_A_PAGE = 4;
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const hears = (text) => waitFor(() => expect(speech.queue.map((each) => each.text)).toEqual([text]));

const SENTENCES = Array.from({ length: BOOK.totalPages * SENTENCES_A_PAGE }, (_, index) => {
  const pagesBefore = index / SENTENCES_A_PAGE;
  const chapter = Math.floor(pagesBefore / 7);
  return {
    locator: String(pagesBefore + 1),
    text: `Satz ${index + 1}.`,
    language: null,
    pagesBefore,
    chapter,
  };
});

let store;
let surface;
beforeEach(async () => {
  setClock(new Date(2027, 2, 9, 12));
  surface = standInSurface();
  device.surface.sentences = ({ after }) => {
    const next = SENTENCES.findIndex(({ locator }) => locator === after) + 1;
    return SENTENCES.slice(next, next + 8);
  };
  store = await addBookToPhone({ language: 'de-DE' });
});
afterEach(() => jest.restoreAllMocks());

async function startListening() {
  const app = await launchApp({ url: BOOK_LINK });
  await findPage(1);
  await surface.tapCentre();
  await press('Read aloud');
  return app;
}

/** Locks the phone during the first sentence. Each takes 20 s. */
async function listenLockedUntil(last) {
  await hears('Satz 1.');
  // A hidden WebView may never finish turning a page.
  device.surface.follow = () => new Promise(() => {});
  await setAppState('background');
  for (let next = 2; next <= last; next++) {
    passTime(20_000);
    await act(async () => finishUtterance());
    await hears(`Satz ${next}.`);
  }
}

it('reads German aloud on a silenced phone, goes on when it is locked, and pauses for a call', async () => {
  speech.ringSwitchOff = true;
  await startListening();
  await listenLockedUntil(11);
  expect(speech.said[0]).toMatchObject({ language: 'de-DE', audible: true });
  expect(audio).toMatchObject({ playing: true, lockScreen: { title: BOOK.title } });

  await act(async () => setPlaying(false));
  expect(speech.queue).toEqual([]);
  await act(async () => setPlaying(true));
  await hears('Satz 11.');

  const goTo = jest.spyOn(device.surface, 'goTo');
  await setAppState('active');
  await findPage(3);
  expect(goTo.mock.lastCall[0]).toEqual({ locator: SENTENCES[10].locator });
  await press('Stop reading aloud');
  await waitFor(() => expect(audio).toMatchObject({ playing: false, lockScreen: null }));
});

it('saves the place, the pages and the time heard on a locked phone, and ends a chapter’s Focus there', async () => {
  const plan = { id: 'f', bookId: BOOK.id, deep: false, paper: false, plannedMinutes: null };
  await store.write((writer) =>
    startFocus(writer, { ...plan, chapter: { id: 0, title: 'Chapter 1' } }, Date.now()),
  );
  const app = await startListening();
  await listenLockedUntil(8 * SENTENCES_A_PAGE + 1);
  await findPage(9);
  await waitFor(async () => expect(await getFocusState(store.db)).toMatchObject({ status: 'ended' }));
  await app.kill();

  const [session] = await store.db.selectFrom('session').selectAll().execute();
  expect([session.pagesRead, session.end - session.start]).toEqual([8, 8 * SENTENCES_A_PAGE * 20_000]);
  await launchApp();
  await findPage(9);
});

it('keeps the title off the lock screen when book text is hidden', async () => {
  hideTextSetting.set(true);
  await startListening();
  await hears('Satz 1.');
  expect(audio.lockScreen).toEqual({ title: 'Reading Focus Timer', artist: '' });
});

it('leaves no silence playing when the system’s voices fail', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  speech.shutDown = true;
  await startListening();
  await waitFor(() => expect(toastWords()).toMatch(/voice/));
  expect(audio).toMatchObject({ playing: false, players: 0 });
});
