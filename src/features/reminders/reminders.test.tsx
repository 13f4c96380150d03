import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp, setAppState } from '@testing/phone/app';
import { addBookToPhone, BOOK, BOOK_LINK, findPage, linesOn, standInSurface } from '@testing/phone/book';
import { passTime, setClock, system, tapNotification } from '@testing/phone/system';
import { dailyGoal } from '@/data/stats/goal';
import { openTab } from '../routes';
import { breaksSetting } from './preferences';

const slide = (name, value) =>
  fireEvent(
    screen.getByRole('adjustable', { name }).queryAll(({ type }) => type === 'RNCSlider')[0],
    'RNCSliderValueChange',
    { nativeEvent: { value } },
  );
const at = (day, hour, minute = 0) => new Date(2027, 2, day, hour, minute).getTime();
const waitUntil = (time) => passTime(time - Date.now());
const firstPending = () => Math.min(...[...system.pending.values()].map(({ trigger }) => trigger.date));

let store;
beforeEach(async () => {
  setClock(at(9, 18));
  system.notificationAccess = 'granted';
  store = await addBookToPhone();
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
      /readingfocus:\/\/focus.*Salt.*So ended page 3.*Read 10 min.*1-day streak/,
    );
    expect(Number(lapsed.date)).toBe(at(11, 0));
    expect(JSON.stringify(lapsed.draw())).not.toContain('streak');
  }

  tapNotification(system.delivered[0]);
  await launchApp();
  await findPage(3);
  expect(await screen.findByTestId('focus-countdown')).toHaveTextContent('10:00');
});

it('moves to another time only on Done, and turns off', async () => {
  standInSurface();
  await launchApp({ url: 'readingfocus://settings' });
  await fireEvent.press(await screen.findByRole('button', { name: /Time\s*20:00/ }));
  await slide('Hour', 7);
  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await fireEvent.press(await screen.findByRole('button', { name: /Time\s*20:00/ }));
  await slide('Hour', 21);
  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  await waitFor(() => expect([firstPending(), system.pending.size]).toEqual([at(9, 21), 30]));
  await fireEvent.press(screen.getByRole('switch', { name: /Remind me to read/ }));
  await waitFor(() => expect(system.pending.size).toBe(0));
});

it('brings a break with the last lines and how far it leads, starts its Focus, and skips the next once the goal is met', async () => {
  const pendingBreaks = () =>
    [...system.pending].flatMap(([id, { trigger }]) => (id.startsWith('break:') ? trigger.date : []));
  await store.write((writer) => dailyGoal.set(writer, 2));
  const surface = standInSurface();
  const app = await launchApp({ url: 'readingfocus://settings' });
  for (const [index, hour] of [19, 21, 22].entries()) {
    await fireEvent.press(await screen.findByRole('button', { name: 'Add a break' }));
    await slide('Hour', hour);
    await slide('Minute', 0);
    await slide('Length', 15);
    await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(breaksSetting.get()).toHaveLength(index + 1);
  }
  expect(screen.queryByRole('button', { name: 'Add a break' })).toBeNull();
  await waitFor(() =>
    expect([system.pending.size, pendingBreaks()]).toEqual([60, expect.arrayContaining([at(9, 22)])]),
  );
  await app.kill();

  waitUntil(at(9, 19));
  expect(system.delivered).toMatchObject([
    { title: BOOK.title, body: 'Page 1\n15 min: about 10 pages, to page 10.' },
  ]);
  tapNotification(system.delivered[0]);
  await launchApp();
  await findPage(1);
  expect(await screen.findByTestId('focus-countdown')).toHaveTextContent('15:00');
  await surface.readPage();
  await waitFor(() => expect(Math.min(...pendingBreaks())).toBe(at(9, 21)));
  await surface.readPage();
  await waitFor(() => expect(Math.min(...pendingBreaks())).toBe(at(10, 19)));

  const overPage = await system.notificationHandler.handleNotification({
    request: { identifier: 'break:1' },
  });
  expect(overPage.shouldShowBanner).toBe(false);
});
