import { fireEvent, screen } from '@testing-library/react-native';
import { picker } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { gzipSync, strToU8 } from 'fflate';
import { createTar } from 'nanotar';
import { pieceName, WordNet } from '@/domain/dictionary/wordnet';
import { readPiece } from '@/platform/dictionary';
import { files } from '@/platform/files';
import { makeStarDict } from '@testing/make-dictionary';
import { launchApp } from '@testing/phone/app';
import { writeFile } from '@testing/phone/files';
import { addedDictionaries } from './added';
import { lookUpAdded } from './added-files';

const FILES = makeStarDict('de-en', 'Small German', [['Tür', '<p>door &amp; gate</p>']]);

async function add(name, bytes) {
  picker.assets = [{ name, uri: writeFile(Paths.cache, name, bytes).uri }];
  await fireEvent.press(await screen.findByRole('button', { name: 'Add a dictionary' }));
}

it('adds a dictionary from an archive, finds a word in it, and removes it', async () => {
  await launchApp({ url: 'readingfocus://settings/dictionaries' });
  await add('a.tar.xz', 'packed');
  await screen.findByText(/Unpack it first/);
  await add(
    'a.tar.gz',
    gzipSync(createTar(FILES.map(({ name, bytes }) => ({ name, data: new Uint8Array(bytes) })))),
  );
  await screen.findByText('Deutsch');
  expect(await lookUpAdded(addedDictionaries.get()[0], 'Türen', 'de')).toMatchObject([
    { headword: 'Tür', senses: [{ meaning: 'door & gate' }] },
  ]);

  await fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
  await fireEvent.press((await screen.findAllByRole('button', { name: 'Remove' })).at(-1));
  await screen.findByText('English, built in');
  expect([screen.queryByText('Small German'), await files.list('dictionaries')]).toEqual([null, []]);
});

it('reads the built-in dictionary from the app’s bundle', async () => {
  const piece = '\nwhale\t["noun","whale",1,[["a large sea mammal"]]]\n';
  writeFile(Paths.bundle, `dictionary/${pieceName('whale')}`, gzipSync(strToU8(piece)));
  expect(await new WordNet(readPiece).lookUp('Whales')).toMatchObject([
    { senses: [{ meaning: 'a large sea mammal' }] },
  ]);
});
