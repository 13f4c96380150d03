import type { Sentence } from '@protocol';

/** The sentences to be read aloud from one screen on, and which of them the voice is at. */
export class Script {
  private readonly sentences: Sentence[] = [];
  private index = 0;
  private ended = false;
  private loading: Promise<void> | null = null;

  /**
   * `load` gives some sentences after a locator, or with null from the top of the screen, and none at the end. More are
   * asked for until `reserve` of them are in hand.
   */
  constructor(
    private readonly load: (after: string | null) => Promise<Sentence[]>,
    private reserve: number,
  ) {}

  /** Undefined while it has to be waited for, and past the book's end. */
  get current(): Sentence | undefined {
    return this.sentences[this.index];
  }

  /** The voice has said all that is in hand, and the book goes on. */
  get needsMore(): boolean {
    return !this.current && !this.ended;
  }

  get isEmpty(): boolean {
    return this.sentences.length === 0;
  }

  async waitForCurrent(): Promise<Sentence | undefined> {
    while (this.needsMore) await this.loadMore();
    return this.current;
  }

  move(by: number): void {
    this.index = Math.max(0, this.index + by);
    this.loadAhead();
  }

  loadAhead(): void {
    if (this.ended || this.loading || this.sentences.length - this.index >= this.reserve) return;
    this.loadMore().then(
      () => this.loadAhead(),
      // A failure here shows when the voice gets there, and asks again.
      () => {},
    );
  }

  /** Stops loading ahead. */
  discard(): void {
    this.reserve = 0;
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
