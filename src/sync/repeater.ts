/** Runs some work again and again, never two runs at once. Each run gives the time until the next. */
export class Repeater {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private dueAt = Infinity;
  private running: Promise<void> | null = null;
  private stopped = false;

  constructor(private readonly work: () => Promise<number>) {}

  /** Asks for a run within this time. One that is under way does not count. */
  runWithin(delayMs: number): void {
    this.dueAt = Math.min(this.dueAt, Date.now() + delayMs);
    clearTimeout(this.timer);
    if (this.stopped || this.running || this.dueAt === Infinity) return;
    // The clock may have been set back since the run was first asked for.
    this.timer = setTimeout(() => this.run(), Math.max(0, Math.min(delayMs, this.dueAt - Date.now())));
  }

  /** Resolves when no run is under way any more. */
  async stop(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.timer);
    await this.running;
  }

  private run(): void {
    this.dueAt = Infinity;
    this.running = this.work().then((delayMs) => {
      this.running = null;
      this.runWithin(delayMs);
    });
  }
}
