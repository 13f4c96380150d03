import type { Step } from '@protocol';

const MAX_ZOOM = 5;

/** Enlarges what a scrolling element holds. `arrange` sizes that for a level. */
export class Zoom {
  level = 1;

  constructor(
    private readonly window: HTMLElement,
    private readonly arrange: (level: number) => void,
  ) {}

  /** Keeps the point under the fingers where it is. */
  by(factor: number, centre: { x: number; y: number }): void {
    const level = Math.min(MAX_ZOOM, Math.max(1, this.level * factor));
    const change = level / this.level;
    const { offsetLeft, offsetTop, scrollLeft, scrollTop } = this.window;
    const [x, y] = [centre.x - offsetLeft, centre.y - offsetTop];
    this.arrange((this.level = level < 1.01 && factor < 1 ? 1 : level));
    this.window.scrollTo((scrollLeft + x) * change - x, (scrollTop + y) * change - y);
  }

  reset(): void {
    if (this.level > 1) this.by(0, { x: 0, y: 0 });
  }

  /** Whether there is more to see towards the right (1) or the left (-1). */
  hasRoom(side: number): boolean {
    const { scrollLeft, scrollWidth, clientWidth } = this.window;
    return this.level > 1 && (side > 0 ? scrollLeft + clientWidth < scrollWidth - 2 : scrollLeft >= 2);
  }

  atLimit(step: Step): boolean {
    const { scrollTop, scrollHeight, clientHeight } = this.window;
    return step === 'forward' ? scrollTop + clientHeight >= scrollHeight - 2 : scrollTop < 2;
  }
}
