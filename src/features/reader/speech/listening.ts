/** Ties a narrator to the surface, the system's voices, and the controls outside the app. */
import type { Book } from '@/data/library/books';
import { i18n } from '@/i18n';
import { startAudioSession, type AudioSession } from '@/platform/audio-session';
import { claimMediaKeys, hush, lacksVoiceFor, say, type MediaKeys } from '@/platform/speech';
import { bookSurface } from '@/platform/surface';
import { toast } from '@/ui';
import { isPlaying, Narrator } from './narrator';
import { rateSetting, spokenLanguageOf, voiceSetting } from './preferences';

const sameLanguage = (one: string, other: string): boolean =>
  one.toLowerCase().split('-')[0] === other.toLowerCase().split('-')[0];

export function createNarrator(book: Book): Narrator {
  const language = spokenLanguageOf(book);
  const names = { title: book.title, author: book.author };
  let controls: Promise<[AudioSession, MediaKeys]> | null = null;

  async function takeControls(): Promise<[AudioSession, MediaKeys]> {
    const onPlayingChange = (playing: boolean) => (playing ? narrator.play() : narrator.pause());
    const session = await startAudioSession({ ...names, onPlayingChange });
    if (await lacksVoiceFor(language)) toast(i18n.t('reader.speech.otherVoice'), { problem: true });
    const onSkip = (by: -1 | 1) => narrator.skip(by);
    return [session, claimMediaKeys({ ...names, onPlayingChange, onSkip, onStop: () => narrator.stop() })];
  }

  const narrator: Narrator = new Narrator({
    sentences: (after) => bookSurface.call('sentences', { after }),
    // The voice goes on without the page, which catches up with the next sentence.
    follow: (locator) => void bookSurface.call('follow', locator).catch(console.warn),
    say(sentence) {
      const spoken = sentence.language ?? language;
      const voice = sameLanguage(spoken, language) ? voiceSetting.get()[language] : undefined;
      return say(sentence.text, { language: spoken, voice, rate: rateSetting.get() });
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
