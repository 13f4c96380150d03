import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { StartAudioSession } from './types';

/**
 * The system's voices don't count as the app's own playback, so a silent track plays beside them. It keeps the app
 * running between sentences, holds Android's media service, and gives the lock screen something to pause.
 */
export const startAudioSession: StartAudioSession = async ({ title, author, onPlayingChange }) => {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // A session that mixes has no controls on the lock screen. With plain `doNotMix`, the music that was playing
    // before would come back when the sleep timer stops the voice.
    interruptionMode: 'doNotMixPersistent',
  });
  const player = createAudioPlayer(require('../../../assets/silence.wav') as number);
  player.loop = true;
  player.setActiveForLockScreen(true, { title, artist: author }, { isLiveStream: true });

  let wanted = true;
  // A player reports "paused" while it loads, so only a change counts.
  let reported = false;
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    const between = !status.playing && (status.isBuffering || status.didJustFinish);
    if (between || status.playing === reported) return;
    reported = status.playing;
    if (reported !== wanted) onPlayingChange((wanted = reported));
  });
  player.play();

  let ended = false;
  return {
    setPlaying(playing) {
      if (ended || playing === wanted) return;
      wanted = playing;
      if (playing) player.play();
      else player.pause();
    },
    end() {
      if (ended) return;
      ended = true;
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      // Until then Android keeps the player's media session, to which a headphone's button would go.
      player.release();
    },
  };
};
