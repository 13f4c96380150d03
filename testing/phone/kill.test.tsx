import { render } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { useEffect } from 'react';
import { createMMKV } from 'react-native-mmkv';
import { writeFile } from './files';
import { kill } from './kill';

it('a kill keeps what was stored, and loses an open transaction and all that a clean-up does', async () => {
  const settings = createMMKV({ id: 'test' });
  const database = await openDatabaseAsync('test.db');
  function save(word) {
    settings.set('word', word);
    writeFile(Paths.document, 'word.txt', word);
    return database.getAllAsync('INSERT INTO words VALUES (?)', [word]);
  }
  const cleanUp = jest.fn(() => void save('clean-up').then(() => database.execAsync('COMMIT')));
  function App() {
    useEffect(() => cleanUp, []);
    return null;
  }
  await database.execAsync('CREATE TABLE words (word)');
  await save('saved');
  await database.execAsync("BEGIN; INSERT INTO words VALUES ('unfinished')");

  await kill(await render(<App />));
  expect(cleanUp).toHaveBeenCalled();
  expect([
    settings.getString('word'),
    await new File(Paths.document, 'word.txt').text(),
    await (await openDatabaseAsync('test.db')).getAllAsync('SELECT * FROM words'),
  ]).toEqual(['saved', 'saved', [{ word: 'saved' }]]);
});
