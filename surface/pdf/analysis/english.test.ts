import { expect, it } from 'vitest';
import { englishDictionary } from './english';

it('knows each word of its list, the first and the last too, with their endings and nothing else', () => {
  const words = ['able', 'harbor', 'sail', 'sailor', 'well-known', 'zoo'];
  const knows = englishDictionary(`\n${words.join('\n')}\n`);
  expect([...words, 'sailing', 'harbours'].filter((word) => !knows(word))).toEqual([]);
  expect(['', 'aaa', 'sai', 'ail', 'well', 'zzz'].filter(knows)).toEqual([]);
});
