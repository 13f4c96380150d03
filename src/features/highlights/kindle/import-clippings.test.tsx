import { screen, userEvent } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Buffer } from 'node:buffer';
import { picker } from '@testing/__mocks__/expo-document-picker';
import { makeClippings } from '@testing/make-clippings';
import { launchApp } from '@testing/phone/app';
import { writeFile } from '@testing/phone/files';

const FILE = makeClippings([['Das Café (Roe, Ann)', 'Ihre Markierung bei Position 1-2', 'Süßer Tee']]);

async function pick(bytes) {
  writeFile(Paths.cache, 'clippings.txt', bytes);
  picker.assets = [{ uri: new File(Paths.cache, 'clippings.txt').uri, name: 'My Clippings.txt' }];
  await userEvent.press(await screen.findByRole('button', { name: 'Import highlights' }));
}

it('imports clippings in UTF-8 or UTF-16 as the same, and names what is wrong with other files', async () => {
  await launchApp({ url: 'readingfocus://highlights' });
  await pick(Buffer.from(FILE, 'utf16le'));
  await screen.findByText('1 highlight added');
  await screen.findByText('Süßer Tee');
  await pick(Buffer.from(FILE));
  await screen.findByText('No new highlights');
  await pick(Buffer.from(FILE.slice(1), 'latin1'));
  await screen.findByText(/not text in UTF-8/);
  await pick(Buffer.from('A shopping list'));
  await screen.findByText(/has no Kindle clippings/);
  expect(screen.getAllByTestId('highlight')).toHaveLength(1);
});
