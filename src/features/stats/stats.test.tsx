import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '@testing/phone/app';
import { addBookToPhone, BOOK, standInSurface } from '@testing/phone/book';
import { device } from '@testing/phone/device';
import { setClock } from '@testing/phone/system';
import { endReading } from '@/data/reading/readings';
import { yearlyGoal } from '@/data/stats/goal';
import { saveSession } from '@/data/stats/sessions';
import { SECOND_MS } from '@/domain/duration';
import { emptySession } from '@/domain/sitting/session';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
afterEach(() => jest.restoreAllMocks());

it('shows figures that agree in a week across two months, and makes the year’s goal and picture', async () => {
  setClock(new Date(2027, 3, 2, 12));
  standInSurface();
  device.surface.showCard = jest.fn(() => null);
  const store = await addBookToPhone();
  const slices = ['03-30', '03-31', '04-01', '04-01', '04-02'].map((day, hour) => ({
    day: `2027-${day}`,
    hour,
    pages: 4,
    ms: 372 * SECOND_MS,
  }));
  await store.write(async (writer) => {
    await saveSession(writer, 'one', { id: BOOK.id, layout: 'flowing' }, { ...emptySession(0), slices });
    await endReading(writer, BOOK.id, 'finished', Date.now());
  });
  await launchApp({ url: 'readingfocus://stats' });

  expect(await screen.findByTestId('stats-reading')).toHaveTextContent('31 min');
  const hours = screen.getByLabelText(/^00:00: /).props;
  expect((hours.accessibilityLabel ?? hours['aria-label']).match(/\d+(?= min)/g)).toEqual([
    '7',
    '6',
    '6',
    '6',
    '6',
  ]);
  expect(screen.getByTestId('stats-days')).toHaveTextContent('4');
  expect(screen.getByText('4 reading days')).toBeOnTheScreen();
  expect(screen.queryByTestId('stats-attention')).toBeNull();

  await press('Year', 'radio');
  await press('Set a goal for the year');
  expect(screen.getByText('5 a day on average')).toBeOnTheScreen();
  await press('Save');
  await screen.findByText('1 of 12 books');
  expect(await yearlyGoal.get(store.db)).toBe(12);

  await press('Make a picture of the year');
  await screen.findByLabelText('Heading');
  await waitFor(() =>
    expect(device.surface.showCard.mock.lastCall[0].card).toMatchObject({
      text: 'My 2027 in books',
      covers: [{ title: BOOK.title }],
    }),
  );
});
