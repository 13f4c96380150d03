import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { finishUtterance } from 'expo-speech';
import { currentRoute, launchApp, openUrl, setAppState } from '@testing/phone/app';
import { addBookToPhone, BOOK, BOOK_LINK, findPage, standInSurface } from '@testing/phone/book';
import { device } from '@testing/phone/device';
import { passTime, setClock, system, tapNotification } from '@testing/phone/system';
import { endFocus, getFocusState, startFocus } from '@/data/focus/state';
import { addBookWithoutFile } from '@/data/library/adding';
import { MINUTE_MS, SECOND_MS } from '@/domain/duration';
import { openTab } from '../routes';
import { callBackSetting, clockSetting, modeSetting } from './preferences';

// The chart loads together with the confetti, and its gestures need the native runtime.
jest.mock('@/ui/animated/CrosshairLine', () => ({}));

const START = new Date(2027, 2, 9, 12).getTime();
const SENTENCE = 'The lamp was lit and the kettle was on.';
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const findSummary = () => screen.findByTestId('focus-summary');
const pendingCalls = () => [...system.pending.keys()].filter((id) => id.startsWith('away:'));
const alertSounds = (sound) =>
  waitFor(() =>
    expect([...system.pending].find(([id]) => id.startsWith('focus:'))[1].content.sound).toBe(sound),
  );
const hasStatus = (status) =>
  waitFor(async () => expect(await getFocusState(store.db)).toMatchObject({ status }));

let surface;
let store;
let flashed;
beforeEach(async () => {
  setClock(START);
  system.notificationAccess = 'granted';
  surface = standInSurface();
  flashed = [];
  Object.assign(device.surface, {
    sentences: jest.fn(() =>
      ['Marta had come in from the harbour at last.', SENTENCE].map((text) => ({
        locator: text,
        text,
        language: null,
      })),
    ),
    flash: (locator) => (flashed.push(locator), null),
  });
  store = await addBookToPhone();
});
afterEach(() => jest.restoreAllMocks());

async function startFromLibrary() {
  const app = await launchApp();
  await press('Read 10 min');
  await findPage(1);
  await screen.findByTestId('focus-countdown');
  await waitFor(() => expect(device.surface.sentences).toHaveBeenCalled());
  return app;
}

it('calls the reader back once with their sentence, marks it on return, and says what it noticed', async () => {
  await startFromLibrary();
  await surface.readPage();
  await setAppState('background');
  await waitFor(() => expect(pendingCalls()).toHaveLength(1));
  passTime(30 * SECOND_MS);
  await setAppState('active');
  await waitFor(() => expect([pendingCalls(), flashed]).toEqual([[], [SENTENCE]]));

  await setAppState('background');
  await waitFor(() => expect(pendingCalls()).toHaveLength(1));
  passTime(44 * SECOND_MS);
  expect(system.delivered).toEqual([]);
  passTime(286 * SECOND_MS);
  expect(system.delivered).toMatchObject([{ title: BOOK.title, body: SENTENCE, sound: false }]);
  await setAppState('active');
  await waitFor(() => expect([system.presented.size, flashed.length]).toEqual([0, 2]));

  passTime(3 * MINUTE_MS);
  await setAppState('active');
  await hasStatus('ended');
  await screen.findByLabelText('Time is up');
  expect(screen.queryByTestId('focus-summary')).toBeNull();
  await surface.readPage();
  expect(await findSummary()).toHaveTextContent(/4 min with the book, left twice/);

  await act(async () => openTab('Stats'));
  expect(await screen.findByTestId('stats-focus')).toHaveTextContent('10 min');
  expect(screen.getByTestId('stats-with-book')).toHaveTextContent('4 min with the book');
});

it('does not call when switched off, and can show its clock without seconds or not at all', async () => {
  callBackSetting.set(false);
  await startFromLibrary();
  await act(async () => clockSetting.set('minutes'));
  expect(screen.getByTestId('focus-countdown')).toHaveTextContent('10 min');
  await act(async () => clockSetting.set('hidden'));
  expect(screen.queryByTestId('focus-countdown')).toBeNull();
  await setAppState('background');
  await waitFor(async () => expect((await getFocusState(store.db)).absences).toHaveLength(1));
  passTime(5 * MINUTE_MS);
  expect(system.delivered).toEqual([]);
});

it('does not count listening with the screen off as leaving, nor sound its end over the voice', async () => {
  await startFromLibrary();
  await surface.tapCentre();
  await press('Read aloud');
  await alertSounds(false);
  await press('Pause');
  await alertSounds(true);
  await press('Play');
  await alertSounds(false);
  await setAppState('background');
  passTime(11 * MINUTE_MS);
  expect(system.delivered).toMatchObject([{ title: 'Focus complete', sound: false }]);
  await setAppState('active');
  await hasStatus('ended');
  expect((await getFocusState(store.db)).attention).toEqual({ minutes: 10, timesLeft: 0 });
});

it('does not wake a listener whom the sleep timer has left before the Focus ends', async () => {
  await startFromLibrary();
  await surface.tapCentre();
  await press('Read aloud');
  await press('Sleep timer');
  await press(/^5 min/, 'radio');
  await setAppState('background');
  passTime(6 * MINUTE_MS);
  await act(async () => finishUtterance());
  await waitFor(async () => expect((await getFocusState(store.db)).absences).toHaveLength(1));
  passTime(5 * MINUTE_MS);
  expect(system.delivered).toMatchObject([{ title: 'Focus complete', sound: false }]);
});

it('brings a parked thought back with the summary, and keeps it in the Library until it is cleared', async () => {
  const app = await startFromLibrary();
  await press('Park a thought');
  await fireEvent.changeText(screen.getByLabelText('Thought'), ' check train times ');
  await press('Park it');
  await waitFor(() => expect(flashed).toEqual([SENTENCE]));
  await surface.readPage();
  await act(async () => openTab('Library'));
  await press('Stop');
  const summary = within(await findSummary());
  await summary.findByText('check train times');
  expect(summary.getByText('1 min with the book, unbroken')).toBeOnTheScreen();
  await fireEvent.press(summary.getByRole('button', { name: 'Close' }));
  await hasStatus('idle');
  await app.kill();

  await launchApp();
  await screen.findByText('check train times');
  await press('Clear');
  await waitFor(() => expect(screen.queryByText('check train times')).toBeNull());
  await press('Undo');
  await screen.findByText('check train times');
});

it('ends with the chapter, however long that takes', async () => {
  await launchApp({ url: BOOK_LINK });
  await findPage(1);
  await surface.tapCentre();
  await press('Focus');
  await press('To the end of this chapter', 'checkbox');
  expect(screen.getByTestId('focus-forecast')).toHaveTextContent('About 7 pages, to the end of “Chapter 1”');
  await press('Start');
  await screen.findByTestId('focus-countdown');
  for (let page = 2; page <= 7; page++) {
    passTime(2 * MINUTE_MS);
    await surface.readPage();
  }
  await setAppState('active');
  expect(await getFocusState(store.db)).toMatchObject({ status: 'running' });
  await surface.readPage();
  expect(await findSummary()).toHaveTextContent(/Focus complete19 min with the book, unbroken7 pages/);
});

it('credits an open Focus that was left running up to its last turn', async () => {
  modeSetting.set('open');
  await launchApp();
  await press('Read until I stop');
  await screen.findByTestId('focus-countdown');
  for (let turns = 0; turns < 3; turns++) await surface.readPage();
  await setAppState('background');
  passTime(9 * 60 * MINUTE_MS);
  await setAppState('active');
  expect(await findSummary()).toHaveTextContent(/3 min with the book, unbroken/);
  expect(await store.db.selectFrom('focusSession').select('end').execute()).toEqual([
    { end: START + 3 * MINUTE_MS },
  ]);
});

it('suggests more after three unbroken Focuses, and then starts that length from a link and a reminder', async () => {
  for (const hours of [3, 2, 1]) {
    const at = START - hours * 60 * MINUTE_MS;
    await store.write(async (writer) => {
      await startFocus(writer, { id: `${hours}`, bookId: BOOK.id, plannedMinutes: 10, deep: false }, at);
      await endFocus(writer, at + 10 * MINUTE_MS);
    });
  }
  const app = await launchApp({ url: 'readingfocus://stats' });
  expect(await screen.findByTestId('stats-attention')).toHaveTextContent(
    /Typically 10 min.*100% .*\(3 of 3\)/,
  );
  await openUrl(BOOK_LINK);
  await findPage(1);
  await surface.tapCentre();
  await press('Focus');
  await press('Try 15 min', 'checkbox');
  await press('Start');
  expect(await screen.findByTestId('focus-countdown')).toHaveTextContent('15:00');
  await app.kill();

  passTime(8 * 60 * MINUTE_MS);
  tapNotification(system.delivered.find(({ data }) => data.startsFocus));
  const second = await launchApp();
  await waitFor(() => expect(screen.getByTestId('focus-countdown')).toHaveTextContent('15:00'));
  await second.kill();

  passTime(60 * MINUTE_MS);
  await launchApp({ url: 'readingfocus://focus' });
  await waitFor(() => expect(screen.getByTestId('focus-countdown')).toHaveTextContent('15:00'));
  expect(currentRoute()).toMatchObject({ name: 'Reader' });
});

it('never counts a paper Focus as time away, and asks for the page even after a kill', async () => {
  await store.write((writer) =>
    addBookWithoutFile(writer, 'paper', { title: 'On Paper', author: '', paperPages: 30 }, START),
  );
  const app = await launchApp({ url: 'readingfocus://paper/paper' });
  await press('Start');
  expect(await screen.findByTestId('focus-countdown')).toHaveTextContent('10:00');
  await setAppState('background');
  await app.kill();
  passTime(40 * MINUTE_MS);
  expect(system.delivered.map(({ title }) => title)).toEqual(['Focus complete']);

  await launchApp();
  await fireEvent.changeText(await screen.findByLabelText('Page'), '31');
  await press('Save');
  await screen.findByText('Enter a page from 1 to 30.');
  await fireEvent.changeText(screen.getByLabelText('Page'), '8');
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Page')).toBeNull());
  expect(await findSummary()).toHaveTextContent(/10 min with the book, unbroken1-day streak/);
  expect(await store.db.selectFrom('session').selectAll().execute()).toMatchObject([
    { layout: 'paper', pagesRead: 8, pacedMs: 10 * MINUTE_MS },
  ]);

  await openUrl('readingfocus://paper/paper');
  await press('Update the page');
  await fireEvent.changeText(await screen.findByLabelText('Page'), '30');
  await screen.findByText('Count 22 pages in Stats');
  await press('Save');
  await screen.findByTestId('celebration');
});
