import { createScreen } from '../reading/area';
import type { ViewHost } from '../reading/book-view';
import { Frame } from './frame';
import type { Leaf } from './leaf';

/** The one in view, its twin for a turn, a neighbour on each side, and one to lay out a jump in. */
const POOL_SIZE = 5;

export interface Screen {
  readonly element: HTMLElement;
  readonly leaf: Leaf;
}

interface Slot {
  element: HTMLElement;
  frames: Promise<Frame>[];
  key: string;
  screen: Promise<Screen> | null;
}

/** A few screens whose iframes are used again and again, from one book to the next too. */
export class ScreenPool {
  /** The one that was asked for last comes last. */
  private readonly slots: Slot[];
  private current: Screen | null = null;
  private onScroll = (): void => {};

  constructor(private readonly host: ViewHost) {
    this.slots = Array.from({ length: POOL_SIZE }, () => ({
      element: createScreen(host.element),
      frames: [],
      key: '',
      screen: null,
    }));
  }

  /** The first frame of each screen, in the order in which they will be used. */
  *frames(): Generator<Promise<Frame>> {
    for (const slot of [...this.slots]) yield this.frame(slot, 0);
  }

  /** The screen with this key. If there is none, the one unused the longest is laid out anew. */
  acquire(
    key: string,
    frameCount: number,
    layOut: (frames: [Frame, ...Frame[]]) => Promise<Leaf>,
  ): Promise<Screen> {
    const slot =
      this.slots.find((each) => each.key === key) ??
      (this.slots.find((each) => each.element !== this.current?.element) as Slot);
    this.slots.push(...this.slots.splice(this.slots.indexOf(slot), 1));
    if (slot.key === key && slot.screen) return slot.screen;

    // Whoever asked for a screen hears of its failure. Here it only frees the slot.
    const before = slot.screen?.catch(() => null);
    const screen = (async () => {
      await before;
      const frames = await Promise.all(
        Array.from({ length: frameCount }, (_, index) => this.frame(slot, index)),
      );
      for (const spare of await Promise.all(slot.frames.slice(frameCount)))
        spare.element.style.display = 'none';
      return { element: slot.element, leaf: await layOut(frames as [Frame, ...Frame[]]) };
    })();
    screen.catch(() => slot.screen === screen && (slot.key = ''));
    Object.assign(slot, { key, screen });
    return screen;
  }

  /** `onScroll` is told when the browser has scrolled one of its frames. */
  show(screen: Screen | null, onScroll: () => void): void {
    const before = this.current?.element;
    this.current = screen;
    this.onScroll = onScroll;
    if (screen?.element === before) return;
    const hadFocus = before?.contains(document.activeElement);
    before?.classList.remove('current');
    screen?.element.classList.add('current');
    if (hadFocus) (screen?.leaf.frames[0].window ?? window).focus();
  }

  /** Does nothing if another has been shown since. */
  hide(screen: Screen): void {
    if (screen === this.current) this.show(null, () => {});
  }

  private frame(slot: Slot, index: number): Promise<Frame> {
    return (slot.frames[index] ??= Frame.create(slot.element).then((frame) => {
      this.host.listenTo(frame.element);
      frame.window.addEventListener(
        'scroll',
        () => this.current?.leaf.frames.includes(frame) && this.onScroll(),
        { passive: true },
      );
      return frame;
    }));
  }
}
