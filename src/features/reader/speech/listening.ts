/** Ties a narrator to the surface, the system's voices, and the controls outside the app. */
import { i18n } from '@/i18n';
import { isAttended } from '@/platform/attention';
import { startAudioSession, type AudioSession } from '@/platform/audio-session';
import {
  claimMediaKeys,
  hush,
  lacksVoiceFor,
  say,
  surfaceRestsInBackground,
  type MediaKeys,
} from '@/platform/speech';
import { bookSurface } from '@/platform/surface';
import { toast } from '@/ui';
import { hideTextSetting } from '../../focus';
import type { Reading } from '../reading';
import { Follower } from './follower';
import { isPlaying, Narrator } from './narrator';
import { rateSetting, spokenLanguageOf, voiceSetting } from './preferences';

/** Where the surface may rest, about three hours of speech are fetched while it is still awake. */
const SENTENCES_AHEAD = surfaceRestsInBackground ? 1500 : 12;

const isCutOff = (): boolean => surfaceRestsInBackground && !isAttended();

const sameLanguage = (one: string, other: string): boolean =>
  one.toLowerCase().split('-')[0] === other.toLowerCase().split('-')[0];

export function createNarrator(reading: Reading): Narrator {
  const { book } = reading;
  const follower = new Follower(bookSurface, reading, isCutOff);
  const language = spokenLanguageOf(book);
  let controls: Promise<[AudioSession, MediaKeys]> | null = null;

  async function takeControls(): Promise<[AudioSession, MediaKeys]> {
    const onPlayingChange = (playing: boolean) => (playing ? narrator.play() : narrator.pause());
    const names = hideTextSetting.get()
      ? { title: i18n.t('common.appName'), author: '' }
      : { title: book.title, author: book.author };
    if (surfaceRestsInBackground) follower.prepare();
    // This can fail, so it comes before the session, which nothing would then end.
    if (await lacksVoiceFor(language)) toast(i18n.t('reader.speech.otherVoice'), { problem: true });
    const session = await startAudioSession({ ...names, onPlayingChange });
    const onSkip = (by: -1 | 1) => narrator.skip(by);
    return [session, claimMediaKeys({ ...names, onPlayingChange, onSkip, onStop: () => narrator.stop() })];
  }

  const narrator: Narrator = new Narrator({
    sentences: (after) => bookSurface.call('sentences', { after }),
    sentencesAhead: SENTENCES_AHEAD,
    isCutOff,
    follow: (sentence) => follower.follow(sentence),
    catchUp: () => follower.catchUp(),
    say(sentence) {
      const spoken = sentence.language ?? language;
      const voice = sameLanguage(spoken, language) ? voiceSetting.get()[language] : undefined;
      return say(sentence.text, { language: spoken, voice, rate: rateSetting.get(), inSession: true });
    },
    hush,
    prepare: async () => void (await (controls ??= takeControls())),
    now: () => Date.now(),
    onProblem(problem, cause) {
      if (cause) console.error(cause);
      toast(i18n.t(`reader.speech.${problem}`), { problem: true });
    },
  });

  narrator.state.subscribe(({ status }, before) => {
    if (status === before.status) return;
    const tell = (each: AudioSession | MediaKeys) =>
      status === 'off' ? each.end() : each.setPlaying(isPlaying(status));
    // The narrator tells the reader when they could not be taken.
    controls?.then((taken) => taken.forEach(tell)).catch(() => {});
    if (status === 'off') controls = null;
  });
  return narrator;
}
