import { audio, setPlaying } from 'expo-audio';
import { startAudioSession } from '.';

it('plays on a silenced and locked phone, and reports only what the system did', async () => {
  const onPlayingChange = jest.fn();
  const session = await startAudioSession({ title: 'Salt', author: 'Mira Lane', onPlayingChange });
  expect(audio).toMatchObject({
    mode: { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMixPersistent' },
    playing: true,
    lockScreen: { title: 'Salt', artist: 'Mira Lane' },
  });

  session.setPlaying(false);
  expect(audio.playing).toBe(false);
  setPlaying(true);
  setPlaying(false);
  setPlaying(true);
  session.end();
  expect(onPlayingChange.mock.calls.flat()).toEqual([true, false, true]);
  expect(audio).toMatchObject({ playing: false, lockScreen: null, players: 0 });
});
