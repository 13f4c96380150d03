/** Reads a book aloud from the top of the screen, one sentence at a time, and has the page follow. */
import { createStore } from 'zustand';
import type { Sentence } from '@protocol';
import { Script } from './script';

/** `waiting` is for the next sentences, and `asleep` is paused by the sleep timer. */
export type VoiceStatus = 'off' | 'waiting' | 'speaking' | 'paused' | 'asleep';

/** When the voice is to stop by itself. */
export type Sleep =
  { after: 'minutes'; minutes: number; endsAt: number } | { after: 'chapter' } | { after: 'focus' };

export type SpeechProblem = 'noText' | 'unreadable' | 'noVoice';

export interface NarratorHost {
  sentences(after: string | null): Promise<Sentence[]>;
  /** How many to keep in hand. */
  sentencesAhead: number;
  /** Whether asking for more may get no answer for now. */
  isCutOff(): boolean;
  /** Marks a sentence and turns to it, or with null clears the mark. The voice never waits for this. */
  follow(sentence: Sentence | null): void;
  /** Turns to where the voice has come while the page could not follow. */
  catchUp(): void;
  /** Resolves to whether it was heard to its end. */
  say(sentence: Sentence): Promise<boolean>;
  hush(): Promise<void>;
  /** Readies the device's sound. It is called before every start. */
  prepare(): Promise<void>;
  now(): number;
  onProblem(problem: SpeechProblem, cause?: unknown): void;
}

export const isPlaying = (status: VoiceStatus): boolean => status === 'speaking' || status === 'waiting';

export class Narrator {
  readonly state = createStore<{ status: VoiceStatus; sleep: Sleep | null }>(() => ({
    status: 'off',
    sleep: null,
  }));
  private script: Script | null = null;
  /** Counts each start and stop, so that speaking which was overtaken ends. */
  private runs = 0;
  /** The chapter of the last sentence begun. Undefined after a move. */
  private chapter: Sentence['chapter'];
  private focusEndsAt = 0;

  constructor(private readonly host: NarratorHost) {}

  private get status(): VoiceStatus {
    return this.state.getState().status;
  }

  /** After a pause it says the sentence again from its beginning, since Android's voices can't pause. */
  play(): void {
    if (isPlaying(this.status)) return;
    // A timer that ran out during a pause is spent.
    if (this.isTimeUp()) this.setSleep(null);
    this.start();
  }

  pause(): void {
    if (isPlaying(this.status)) this.silence('paused');
  }

  playOrPause(): void {
    if (isPlaying(this.status)) this.pause();
    else this.play();
  }

  stop(): void {
    if (this.status === 'off') return;
    this.silence('off');
    this.setSleep(null);
    this.forgetPlace();
  }

  /** One sentence back or on. */
  skip(by: -1 | 1): void {
    if (this.status === 'off' || !this.script) return;
    this.script.move(by);
    this.chapter = undefined;
    if (isPlaying(this.status)) this.start();
    else if (this.script.current) this.host.follow(this.script.current);
  }

  /** The reader has turned or jumped, and the voice goes on from there. */
  readerMoved(): void {
    if (this.status === 'off') return;
    this.forgetPlace();
    if (isPlaying(this.status)) this.start();
    else this.state.setState({ status: 'paused' });
  }

  /** Shows the sentence again, on a page that could not follow while the phone was locked. */
  showPlace(): void {
    this.host.catchUp();
    if (this.script?.current && this.status !== 'asleep') this.host.follow(this.script.current);
  }

  setSleep(sleep: Sleep | null): void {
    this.state.setState({ sleep });
  }

  /** Infinity for a Focus without a set end, and 0 when none runs. */
  setFocusEnd(endsAt: number): void {
    this.focusEndsAt = endsAt;
  }

  private forgetPlace(): void {
    this.script?.discard();
    this.script = null;
    this.chapter = undefined;
    this.host.follow(null);
  }

  private silence(status: VoiceStatus): void {
    this.runs++;
    this.state.setState({ status });
    void this.host.hush();
  }

  private start(): void {
    if (this.status === 'off') this.host.follow(null);
    const script = (this.script ??= new Script(this.host.sentences, this.host.sentencesAhead));
    const run = ++this.runs;
    this.state.setState({ status: 'waiting' });
    void this.speak(script, () => run === this.runs);
  }

  private async speak(script: Script, isWanted: () => boolean): Promise<void> {
    let problem: SpeechProblem = 'noVoice';
    // The top of the screen is asked for at once, before the page makes room for the controls.
    script.loadAhead();
    try {
      await Promise.all([this.host.hush(), this.host.prepare()]);
      while (isWanted()) {
        problem = 'unreadable';
        // Waiting would play silence, and count as listening, until the phone is unlocked.
        if (script.needsMore && this.host.isCutOff()) return this.pause();
        if (!script.current) this.state.setState({ status: 'waiting' });
        const sentence = await script.waitForCurrent();
        if (!isWanted()) return;
        if (!sentence) return this.end(script.isEmpty ? 'noText' : null);
        if (this.isTimeUp() || this.passesChapterEnd(sentence)) return this.fallAsleep();

        problem = 'noVoice';
        this.chapter = sentence.chapter;
        this.state.setState({ status: 'speaking' });
        this.host.follow(sentence);
        const heard = await this.host.say(sentence);
        if (!isWanted()) return;
        if (!heard) return this.pause();
        script.move(1);
      }
    } catch (error) {
      // A browser reports a sentence that was cut short as an error, and then this run is no longer wanted.
      if (isWanted()) this.end(problem, error);
    }
  }

  /** Asked between sentences, and not by a timer: Android's stand still while the screen is off. */
  private isTimeUp(): boolean {
    const { sleep } = this.state.getState();
    if (sleep?.after === 'minutes') return this.host.now() >= sleep.endsAt;
    return sleep?.after === 'focus' && this.host.now() >= this.focusEndsAt;
  }

  private passesChapterEnd({ chapter }: Sentence): boolean {
    return (
      this.state.getState().sleep?.after === 'chapter' &&
      this.chapter !== undefined &&
      chapter !== this.chapter
    );
  }

  private fallAsleep(): void {
    this.silence('asleep');
    this.setSleep(null);
  }

  private end(problem: SpeechProblem | null, cause?: unknown): void {
    this.stop();
    if (problem) this.host.onProblem(problem, cause);
  }
}
