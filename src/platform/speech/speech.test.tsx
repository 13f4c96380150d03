import { finishUtterance, speech } from 'expo-speech';
import { Platform } from 'react-native';
import { waitFor } from '@testing-library/react-native';
import { say, voicesFor } from '.';

const ios = Platform.OS === 'ios';

async function heard(options) {
  await voicesFor('en');
  const saying = say('Wort', { rate: 1, ...options });
  await waitFor(() => expect(speech.queue).toHaveLength(1));
  finishUtterance();
  await saying;
  return speech.said.at(-1);
}

it('says a word on a silenced phone, in its language also when no voice is of its region', async () => {
  speech.ringSwitchOff = true;
  expect(await heard({ language: 'de-CH' })).toMatchObject({ language: 'de-DE', audible: true });
});

it('chooses no voice that needs the network', async () => {
  speech.voices = ['de-de-x-a-network', 'de-de-x-a-local'].map((name) => ({
    identifier: name,
    name,
    language: 'de-DE',
  }));
  expect((await heard({ language: 'de-DE' })).options.voice).toBe(ios ? undefined : 'de-de-x-a-local');
});

it('keeps twice the speed well below the iPhone’s fastest', async () => {
  expect((await heard({ rate: 2 })).options.rate).toBe(ios ? 1.25 : 2);
  expect((await heard({ rate: 0.8 })).options.rate).toBe(0.8);
});
