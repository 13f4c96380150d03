import type { MediaKeyListeners, MediaKeys } from './types';

const SAMPLES_PER_SECOND = 8000;
/** A browser takes a sound of under five seconds for an effect, and gives it no controls. */
const SILENCE_SECONDS = 10;

/** A WAV file with one channel of 8 bits. */
function silence(): Blob {
  const length = SAMPLES_PER_SECOND * SILENCE_SECONDS;
  const format = [
    Uint32Array.of(16),
    Uint16Array.of(1, 1),
    Uint32Array.of(SAMPLES_PER_SECOND, SAMPLES_PER_SECOND),
    Uint16Array.of(1, 8),
  ];
  const samples = [Uint32Array.of(length), new Uint8Array(length).fill(128)];
  return new Blob(['RIFF', Uint32Array.of(36 + length), 'WAVEfmt ', ...format, 'data', ...samples], {
    type: 'audio/wav',
  });
}

/** A browser sends media keys only to a page that plays a sound, and speech is none. So silence plays beside it. */
export function claimMediaKeys({
  title,
  author,
  onPlayingChange,
  onSkip,
  onStop,
}: MediaKeyListeners): MediaKeys {
  const { mediaSession } = navigator;
  const audio = Object.assign(new Audio(URL.createObjectURL(silence())), { loop: true });
  const actions: [MediaSessionAction, () => void][] = [
    ['play', () => onPlayingChange(true)],
    ['pause', () => onPlayingChange(false)],
    ['previoustrack', () => onSkip(-1)],
    ['nexttrack', () => onSkip(1)],
    ['stop', onStop],
  ];
  function setPlaying(playing: boolean): void {
    mediaSession.playbackState = playing ? 'playing' : 'paused';
    // Where the browser refuses to play, the voice goes on without the keys.
    if (playing) audio.play().catch(() => {});
    else audio.pause();
  }

  mediaSession.metadata = new MediaMetadata({ title, artist: author });
  for (const [action, handler] of actions) mediaSession.setActionHandler(action, handler);
  setPlaying(true);
  return {
    setPlaying,
    end() {
      for (const [action] of actions) mediaSession.setActionHandler(action, null);
      Object.assign(mediaSession, { metadata: null, playbackState: 'none' });
      URL.revokeObjectURL(audio.src);
      audio.removeAttribute('src');
      audio.load();
    },
  };
}
