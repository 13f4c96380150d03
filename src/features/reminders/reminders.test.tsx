import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp, setAppState } from '@testing/phone/app';
import { addBookToPhone, BOOK, BOOK_LINK, findPage, linesOn, standInSurface } from '@testing/phone/book';
import { passTime, setClock, system, tapNotification } from '@testing/phone/system';
import { openTab } from '../routes';

const at = (day, hour, minute = 0) => new Date(2027, 2, day, hour, minute).getTime();
const waitUntil = (time) => passTime(time - Date.now());
const firstPending = () => Math.min(...[...system.pending.values()].map(({ trigger }) => trigger.date));

beforeEach(async () => {
  setClock(at(9, 18));
  system.notificationAccess = 'granted';
  await addBookToPhone();
});
afterEach(() => jest.restoreAllMocks());

it('skips the evening of a day that was read, then brings the last lines and the streak', async () => {
  const surface = standInSurface();
  const app = await launchApp({ url: BOOK_LINK });
  await findPage(1);
  await waitFor(() => expect(firstPending()).toBe(at(9, 20)));
  await surface.readPage();
  await waitFor(() => expect(firstPending()).toBe(at(10, 20)));
  await surface.readPage();
  await act(async () => openTab('Library'));
  await setAppState('background');
  await waitFor(() => expect([...system.pending.values()].at(-1).content.body).toBe(linesOn(3)));
  await app.kill();

  waitUntil(at(10, 19, 59));
  expect(system.delivered).toEqual([]);
  waitUntil(at(11, 20));
  expect(system.delivered.map(({ title, body }) => [title, body])).toEqual([
    [BOOK.title, `${linesOn(3)}\nOne page keeps your 1-day streak.`],
    [BOOK.title, linesOn(3)],
  ]);

  if (Platform.OS === 'ios') {
    const [now, lapsed] = system.widgetTimeline;
    expect(JSON.stringify(now.draw())).toMatch(
      /readingfocus:\/\/read\/b+.*Salt.*So ended page 3.*1-day streak/,
    );
    expect(Number(lapsed.date)).toBe(at(11, 0));
    expect(JSON.stringify(lapsed.draw())).not.toContain('streak');
  }

  tapNotification(system.delivered[0]);
  await launchApp();
  expect(await findPage(3)).toBeOnTheScreen();
});

it('moves to another time, and turns off', async () => {
  standInSurface();
  await launchApp({ url: 'readingfocus://settings' });
  await fireEvent.press(await screen.findByRole('button', { name: /Time\s*20:00/ }));
  await fireEvent(screen.getByLabelText('Hour'), 'valueChange', 21);
  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  await waitFor(() => expect([firstPending(), system.pending.size]).toEqual([at(9, 21), 30]));
  await fireEvent.press(screen.getByRole('switch', { name: /Remind me to read/ }));
  await waitFor(() => expect(system.pending.size).toBe(0));
});
