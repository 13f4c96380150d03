import type { Emit, Presentation, Step } from '@protocol';
import { painted } from '../load';
import type { BookView, Turn } from './book-view';
import { Motion } from './motion';

/** A held key turns no faster than this, so that the reader can see where to let go. */
const HELD_TURN_MS = 80;

export interface Open {
  view: BookView;
  presentation: Presentation;
}

/** A turn that a finger holds. */
export interface HeldTurn {
  follow(distance: number, up: number): void;
  release(complete: boolean): void;
}

/** Does one thing at a time to the open book, so that quick turns are neither dropped nor mixed up. */
export class Turner {
  open: Open | null = null;
  skipsNext = false;
  private queue: Promise<unknown> = Promise.resolve();
  private motion: Motion | null = null;
  private waiting = 0;
  private turnedAt = -Infinity;

  constructor(private readonly emit: Emit) {}

  readonly fail = (error: unknown): void => {
    console.error(error);
    this.emit('partUnreadable', null);
  };

  enqueue<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    this.waiting++;
    const result = this.queue.then(() => {
      this.motion?.end();
      return work();
    });
    // Whoever asked for the work hears of its failure.
    this.queue = result.catch(() => {}).then(() => this.waiting--);
    return result;
  }

  turn(step: Step, { keepSelection = false } = {}): Promise<void> {
    this.turnedAt = performance.now();
    if (this.skip(step)) return Promise.resolve();
    return this.enqueue(async () => {
      if (!keepSelection) this.open?.view.clearSelection();
      const turn = await this.open?.view.beginTurn(step);
      const motion = turn && !keepSelection ? await this.animate(turn, step) : null;
      motion?.settle(1);
      await this.complete(turn, step);
    }).catch(this.fail);
  }

  /** For a key that is held down. Its turns never wait in line, so they end with its release. */
  turnAgain(step: Step): void {
    if (this.waiting === 0 && performance.now() - this.turnedAt >= HELD_TURN_MS) void this.turn(step);
  }

  hold(step: Step): HeldTurn {
    if (this.skip(step)) return { follow() {}, release() {} };
    let motion: Motion | null = null;
    let release: (complete: boolean) => void = () => {};
    const released = new Promise<boolean>((resolve) => (release = resolve));
    this.enqueue(async () => {
      const turn = await this.open?.view.beginTurn(step);
      motion = turn ? await this.animate(turn, step) : null;
      const complete = await released;
      motion?.settle(Number(complete));
      if (complete) await this.complete(turn, step);
    }).catch(this.fail);
    return { follow: (distance, up) => motion?.follow(distance, up), release };
  }

  private skip(step: Step): boolean {
    if (!this.skipsNext || step !== 'forward') return false;
    this.skipsNext = false;
    this.emit('turnSkipped', null);
    return true;
  }

  /** The page is drawn first. The app hears of it straight afterwards, and not only when its animation ends. */
  private async complete(turn: Turn | null | undefined, step: Step): Promise<void> {
    if (turn === null && step === 'forward') this.emit('reachedEnd', null);
    if (!turn) return;
    turn.commit();
    await painted();
    if (this.open) this.emit('moved', { place: this.open.view.place(), cause: step });
  }

  private async animate(turn: Turn, step: Step): Promise<Motion | null> {
    if (!this.open || turn.still) return null;
    const { appearance, reducedMotion } = this.open.presentation;
    if (appearance.turn === 'none' || appearance.flow === 'scroll' || reducedMotion) return null;
    return (this.motion = new Motion(
      appearance.turn,
      await turn.screens(),
      step,
      this.open.view.direction === 'rtl' ? -1 : 1,
    ));
  }
}
