import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { currentRoute, launchApp, setAppState } from '@testing/phone/app';
import { addBookToPhone, BOOK, BOOK_LINK, findPage, linesOn, standInSurface } from '@testing/phone/book';
import { passTime, runActions, setClock, system, tapNotification } from '@testing/phone/system';
import { addBookWithoutFile } from '@/data/library/adding';
import { MINUTE_MS } from '@/domain/duration';
import { openTab } from '../routes';
import { hideTextSetting } from './preferences';

const START = new Date(2027, 2, 9, 23, 55).getTime();
const ios = Platform.OS === 'ios';
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const lockScreen = () =>
  JSON.stringify(ios ? system.activities.map((one) => one.draw().banner) : [...system.ongoing.values()]);
const alerts = () => system.delivered.filter(({ title }) => title === 'Focus complete');

let surface;
let store;
beforeEach(async () => {
  setClock(START);
  surface = standInSurface();
  store = await addBookToPhone();
});
afterEach(() => jest.restoreAllMocks());

async function openSheet() {
  await surface.tapCentre();
  await press('Focus');
}

async function planTenMinutes() {
  const app = await launchApp({ url: BOOK_LINK });
  await findPage(1);
  await openSheet();
  await screen.findByLabelText('Minutes');
  return app;
}

it('shows the countdown and last lines on the lock screen, and alerts after 10 minutes with the app dead', async () => {
  const app = await planTenMinutes();
  expect(await screen.findByText('About 7 pages, to the end of “Chapter 1”')).toBeOnTheScreen();
  await press('Start');
  expect(await screen.findByTestId('focus-countdown')).toHaveTextContent('10:00');
  await surface.readPage();
  await surface.readPage();
  await waitFor(() => expect(lockScreen()).toMatch(/So ended page [23]/));
  const end = START + 10 * MINUTE_MS;
  expect(lockScreen()).toContain(
    ios ? `"upper":"${new Date(end).toISOString()}"},"countsDown":true` : `"down","timestamp":${end}`,
  );
  expect(lockScreen()).toContain(ios ? BOOK.title : 'Salt &amp; &lt;Light>');
  await setAppState('background');
  await app.kill();

  passTime(8 * MINUTE_MS - 1);
  expect(alerts()).toEqual([]);
  passTime(1);
  expect(alerts()).toHaveLength(1);
  expect(lockScreen()).toContain(ios ? 'Focus complete' : '[]');

  passTime(90 * MINUTE_MS);
  if (!ios) tapNotification(alerts()[0]);
  await launchApp({ url: ios ? system.activities[0].url : null });
  await findPage(3);
  expect(await screen.findByText('2 min with the book, left once')).toBeOnTheScreen();
  expect(await screen.findByText('2 pages · 1-day streak')).toBeOnTheScreen();
  expect(lockScreen()).toBe('[]');
  await press('Finish the chapter, 8 more minutes');
  expect(await screen.findByTestId('focus-countdown')).toHaveTextContent('0:00');
  expect(await store.db.selectFrom('focusSession').select('end').execute()).toEqual([{ end }]);
});

it('keeps book text off the lock screen when asked to', async () => {
  await planTenMinutes();
  await press('Start');
  await waitFor(() => expect(lockScreen()).toContain('Salt'));
  await act(async () => hideTextSetting.set(true));
  await waitFor(() => expect(lockScreen()).toContain('Your page is waiting.'));
  expect(lockScreen()).not.toMatch(new RegExp(`Salt|${linesOn('.')}`));
});

it('tells of the end on return when notifications are denied, on any screen', async () => {
  system.allows = false;
  system.activitiesEnabled = false;
  await planTenMinutes();
  await press('Start');
  await screen.findByTestId('focus-countdown');
  await act(async () => openTab('Library'));
  await setAppState('background');
  passTime(11 * MINUTE_MS);
  await setAppState('active');
  expect(await screen.findByText('Focus complete')).toBeOnTheScreen();
  expect(system.delivered).toEqual([]);
});

it('disables Deep Focus with the reason where it can’t block', async () => {
  system.allows = false;
  await planTenMinutes();
  if (ios) await press(/Allow Screen Time/);
  expect(await screen.findByText(ios ? /Permission was refused/ : /only iPhone and iPad/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Deep Focus' })).toBeDisabled();
});

if (ios) {
  const startDeepFocus = async () => {
    const app = await planTenMinutes();
    await press(/Allow Screen Time/);
    await fireEvent(await screen.findByTestId('app-picker'), 'pick', ['Feed']);
    await press('Start');
    await waitFor(() => expect(system.blocked).toEqual(['Feed']));
    return app;
  };

  it('shields a picked app with an offer of the book, until Stop', async () => {
    await startDeepFocus();
    expect(system.shield.title).toBe(BOOK.title);
    await act(async () => openTab('Library'));
    runActions(system.shield.actions.primary.actions);
    await act(async () => tapNotification(system.delivered.at(-1)));
    expect(currentRoute()).toMatchObject({ name: 'Reader', params: { bookId: BOOK.id } });

    await findPage(1);
    await openSheet();
    await press('Stop');
    await waitFor(() => expect(system.blocked).toEqual([]));
    passTime(30 * MINUTE_MS);
    expect(alerts()).toEqual([]);
  });

  it('blocks during a paper book’s Focus too', async () => {
    await store.write((writer) =>
      addBookWithoutFile(writer, 'paper', { title: 'On Paper', author: '', paperPages: 30 }, START),
    );
    await launchApp({ url: 'readingfocus://paper/paper' });
    await press(/Allow Screen Time/);
    await fireEvent(await screen.findByTestId('app-picker'), 'pick', ['Feed']);
    await press('Start');
    await waitFor(() => expect([system.blocked, system.shield?.title]).toEqual([['Feed'], 'On Paper']));
    expect(system.activities[0].url).toBe('readingfocus://paper/paper');
  });

  it('lifts the block after 10 minutes, across midnight, with the app dead', async () => {
    await (await startDeepFocus()).kill();
    passTime(10 * MINUTE_MS - 1);
    expect(system.blocked).toEqual(['Feed']);
    passTime(1);
    expect(system.blocked).toEqual([]);
  });
}
