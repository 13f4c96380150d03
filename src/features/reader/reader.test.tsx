import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'kysely';
import { launchApp } from '@testing/phone/app';
import { addBookToPhone, BOOK, BOOK_LINK, findPage, standInSurface } from '@testing/phone/book';
import { device } from '@testing/phone/device';
import { passTime, setClock } from '@testing/phone/system';
import { getBookmarks } from '@/data/reading/bookmarks';
import { getPosition } from '@/data/reading/positions';
import { MINUTE_MS } from '@/domain/duration';
import { navigation, openBook } from '../routes';
import { setOpensAtText } from '../text-start';

let surface;
let store;
/** What the surface was asked to open at, and its way to send events. */
let openings;
let emit;

beforeEach(async () => {
  setClock(new Date(2027, 2, 9, 12).getTime());
  surface = standInSurface();
  store = await addBookToPhone();
  openings = [];
  const { open } = device.surface;
  device.surface.open = (opening, send) => {
    openings.push(opening['at']);
    emit = send;
    return open(opening, send);
  };
});
afterEach(() => jest.restoreAllMocks());

async function read() {
  await launchApp({ url: BOOK_LINK });
  await findPage(1);
}

it('keeps a visited passage under another screen, and counts no time there', async () => {
  await read();
  await surface.readPage();
  await act(async () => openBook(BOOK.id, '9'));
  await findPage(9);
  await act(async () => navigation.navigate('Settings'));
  passTime(3 * MINUTE_MS);
  await act(async () => navigation.goBack());

  await findPage(9);
  expect(screen.getByText('Back to page 2')).toBeOnTheScreen();
  expect(openings).toHaveLength(1);
  expect((await getPosition(store.db, BOOK.id)).page).toBe(2);
  await surface.readPage();
  const sessions = await store.db.selectFrom('session').select('slices').execute();
  const slices = sessions.flatMap((session) => JSON.parse(session.slices));
  expect(Math.round(slices.reduce((sum, { ms }) => sum + ms, 0) / MINUTE_MS)).toBe(2);
});

it('does not show a page as saved when its write failed, and makes one bookmark of a double press', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await read();
  await sql`CREATE TRIGGER refuse BEFORE INSERT ON position BEGIN SELECT RAISE(ABORT, 'I/O error'); END`.execute(
    store.db,
  );
  await act(async () =>
    emit('moved', { place: device.surface.goTo({ page: 2 } as never, emit), cause: 'forward' }),
  );
  expect(await screen.findByText('This page is not saved')).toBeOnTheScreen();
  await findPage(1);

  await sql`DROP TRIGGER refuse`.execute(store.db);
  await surface.readPage();
  expect(screen.queryByText('This page is not saved')).toBeNull();

  const pressB = () =>
    act(async () => emit('keyPressed', { key: 'b', shift: false, command: false, repeat: false }));
  await pressB();
  const [{ id }] = await waitFor(async () => {
    const bookmarks = await getBookmarks(store.db, BOOK.id);
    expect(bookmarks).toHaveLength(1);
    return bookmarks;
  });
  const place = { ...(device.surface.goTo({ page: 3 } as never, emit) as object), bookmarks: [id] };
  await act(async () => emit('moved', { place, cause: 'layout' }));
  await pressB();
  await surface.readPage();
  expect(await getBookmarks(store.db, BOOK.id)).toHaveLength(1);
});

it('opens a classic at its text, takes an unplaced highlight nowhere, and outlives a restart of the surface', async () => {
  await setOpensAtText(store.db, BOOK.id);
  await read();
  expect(openings).toEqual([{ page: 1, textStart: true }]);
  await surface.readPage();
  await act(async () => openBook(BOOK.id, ''));
  await act(async () => emit('ready', null));
  await waitFor(() => expect(openings.at(-1)).toEqual({ locator: '2' }));
  await findPage(2);
  expect(screen.queryByText(/^Back to page/)).toBeNull();

  const footer = () => screen.getByTestId('reader-footer');
  expect(footer()).toHaveTextContent(/left in book.*left in chapter/);
  for (const shown of [/^2 \/ \d+9\smin left in chapter$/, /^2 \/ \d+$/, /^$/, /left in book/]) {
    await fireEvent.press(footer());
    expect(footer()).toHaveTextContent(shown);
  }
});
