import type { Step } from '@protocol';
import { Curl } from './curl';

export const DURATION_MS = { slide: 220, curl: 420 };
/** How far a turn by tap or key lifts the corner, as a share of the height. */
const RESTING_LIFT = 0.12;

export type TurnStyle = keyof typeof DURATION_MS;

/** The picture of one turn, from 0, not begun, to 1, done. */
export class Motion {
  private readonly curl: Curl | null;
  private share = 0;
  private lift = RESTING_LIFT * innerHeight;
  private frame = 0;
  private ended = false;

  /** `edge` is 1 in a book whose next page lies to the right, and -1 otherwise. */
  constructor(
    private readonly style: TurnStyle,
    private readonly screens: { from: HTMLElement; to: HTMLElement },
    private readonly step: Step,
    private readonly edge: number,
  ) {
    const { from, to } = screens;
    const [over, under] = step === 'forward' ? [from, to] : [to, from];
    over.dataset.turning = 'over';
    under.dataset.turning = 'under';
    this.curl = style === 'curl' ? new Curl(over, edge) : null;
    this.draw(0);
  }

  /** Follows a finger that has travelled this far along the turn, and this far up. */
  follow(distance: number, up: number): void {
    this.lift = up + RESTING_LIFT * innerHeight;
    // A folded corner travels twice as far as its fold.
    const travel = this.curl && this.step === 'forward' ? 2 * innerWidth : innerWidth;
    this.draw(Math.min(1, Math.max(0, distance / travel)));
  }

  /** Runs on to 1, or back to 0, and ends. */
  settle(goal: number): void {
    const start = { time: performance.now(), share: this.share };
    const next = () => {
      const time = Math.min(1, (performance.now() - start.time) / DURATION_MS[this.style]);
      this.draw(start.share + (goal - start.share) * Math.sin((time * Math.PI) / 2));
      if (time < 1) this.frame = requestAnimationFrame(next);
      else this.end();
    };
    next();
  }

  end(): void {
    if (this.ended) return;
    this.ended = true;
    cancelAnimationFrame(this.frame);
    this.curl?.remove();
    for (const screen of Object.values(this.screens)) {
      delete screen.dataset.turning;
      screen.style.transform = '';
    }
  }

  private draw(share: number): void {
    if (this.ended) return;
    this.share = share;
    const forward = this.step === 'forward';
    if (this.curl) return this.curl.draw(forward ? share : 1 - share, this.lift);
    const way = forward ? this.edge : -this.edge;
    this.screens.from.style.transform = `translateX(${-way * share * 100}%)`;
    this.screens.to.style.transform = `translateX(${way * (1 - share) * 100}%)`;
  }
}
