import { File, Paths } from 'expo-file-system';
import { writeFile } from '@testing/phone/files';
import { surfacePage } from './page';

it('copies the surface again after an update, and not after the system has cleared the cache', async () => {
  const installed = async () => new File((await surfacePage()).uri).text();
  await installed();
  writeFile(Paths.bundle, 'surface/index.html', 'new');
  Paths.cache.list().forEach((entry) => entry.delete());
  expect(await installed()).toBe('');
  writeFile(Paths.bundle, 'surface/version.txt', '2');
  expect(await installed()).toBe('new');
});
