import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addHighlight, getHighlight } from '@/data/highlights/highlights';
import { launchApp } from '@testing/phone/app';
import { addBookToPhone, BOOK } from '@testing/phone/book';
import { databaseNamed } from '@testing/phone/database';

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

it('closes a note’s sheet on a full storage, keeps its text through a kill, and saves it once there is room', async () => {
  const store = await addBookToPhone();
  const passage = { locator: '1', page: 1, pagesBefore: 0, chapter: '', text: 'The lamp was lit' };
  await store.write((writer) => addHighlight(writer, 'h', BOOK.id, passage, 'yellow', 0));
  const launch = () => launchApp({ url: 'readingfocus://highlights' });
  const app = await launch();
  await press('Edit the highlight');

  databaseNamed('library.db').exec(`CREATE TRIGGER noRoom BEFORE UPDATE ON highlight
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await fireEvent.changeText(await screen.findByLabelText('Note'), 'A thought');
  await press('Done');
  await waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull());
  expect(screen.getByText('A thought')).toBeTruthy();
  expect(screen.getByText('The note is not saved yet')).toBeTruthy();

  await app.kill();
  databaseNamed('library.db').exec('DROP TRIGGER noRoom');
  await launch();
  await waitFor(async () => expect((await getHighlight(store.db, 'h')).note).toBe('A thought'));
  await waitFor(() => expect(screen.queryByText('The note is not saved yet')).toBeNull());
});
