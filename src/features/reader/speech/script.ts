import type { Sentence } from '@protocol';

/** A locked phone may be slow to answer, so more is asked for while this many sentences are still in hand. */
const SENTENCES_AHEAD = 12;

/** The sentences to be read aloud from one screen on, and which of them the voice is at. */
export class Script {
  private readonly sentences: Sentence[] = [];
  private index = 0;
  private ended = false;
  private loading: Promise<void> | null = null;

  /** `load` gives some sentences after a locator, or with null from the top of the screen, and none at the end. */
  constructor(private readonly load: (after: string | null) => Promise<Sentence[]>) {}

  /** Undefined while it has to be waited for, and past the book's end. */
  get current(): Sentence | undefined {
    return this.sentences[this.index];
  }

  get isEmpty(): boolean {
    return this.sentences.length === 0;
  }

  async waitForCurrent(): Promise<Sentence | undefined> {
    while (!this.current && !this.ended) await this.loadMore();
    return this.current;
  }

  move(by: number): void {
    this.index = Math.max(0, this.index + by);
    this.loadAhead();
  }

  loadAhead(): void {
    // A failure here shows when the voice gets there, and asks again.
    if (!this.ended && this.sentences.length - this.index < SENTENCES_AHEAD) this.loadMore().catch(() => {});
  }

  private loadMore(): Promise<void> {
    return (this.loading ??= this.load(this.sentences.at(-1)?.locator ?? null)
      .then((more) => {
        this.sentences.push(...more);
        this.ended = more.length === 0;
      })
      .finally(() => (this.loading = null)));
  }
}
