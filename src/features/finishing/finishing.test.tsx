import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { currentRoute, launchApp } from '@testing/phone/app';
import { addBookToPhone, BOOK, standInSurface } from '@testing/phone/book';
import { putBook } from '@testing/store';
import { endReading, getReading } from '@/data/reading/readings';
import { celebrate } from './state';

// The chart loads together with the confetti, and its gestures need the native runtime.
jest.mock('@/ui/animated/CrosshairLine', () => ({}));

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

async function finishAndRate() {
  standInSurface();
  const store = await addBookToPhone();
  const undo = await store.write(async (writer) => {
    await putBook(writer, 'c'.repeat(64), { title: 'Still Unread' });
    return endReading(writer, BOOK.id, 'finished', Date.now());
  });
  await launchApp();
  await act(async () => celebrate({ bookId: BOOK.id, undo }));
  await press('4 stars', 'radio');
  await fireEvent.changeText(screen.getByLabelText('A closing line'), 'It stays with me. ');
  return () => getReading(store.db, BOOK.id);
}

it('keeps the stars and the closing line, and offers an unread book before the classics', async () => {
  const reading = await finishAndRate();
  expect(within(screen.getByTestId('next-books')).getByRole('button')).toHaveTextContent(/Still Unread/);
  await press('Pick next');
  await waitFor(() => expect(currentRoute().name).toBe('Books'));
  expect(await reading()).toMatchObject({ outcome: 'finished', rating: 4, closingLine: 'It stays with me.' });
});

it('takes the stars back with the finish', async () => {
  const reading = await finishAndRate();
  await press('Not finished yet');
  await waitFor(async () =>
    expect(await reading()).toMatchObject({ outcome: null, rating: null, closingLine: '' }),
  );
});
