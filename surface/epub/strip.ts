import type { Step } from '@protocol';
import { createScreen, pageArea } from '../reading/area';
import type { ViewHost } from '../reading/book-view';
import { Zoom } from '../reading/zoom';
import { Frame, type Unit } from './frame';
import { neighbourOf, type LayoutHost } from './layout';
import { axisOf, HORIZONTAL, layOutPiece, type Piece } from './piece';
import type { Axis } from './ruler';

export interface Placed extends Piece {
  /** Where its frame begins in the strip. */
  start: number;
  element: HTMLElement;
}

/** A book is taken to be set vertically where its language can be, and its pages turn leftwards. */
function likelyWritingMode({ book: { outline } }: LayoutHost): string {
  const vertical = outline.direction === 'rtl' && /^(ja|zh|ko)\b/i.test(outline.language ?? '');
  return vertical && outline.spine.some(({ fixed }) => !fixed) ? 'vertical-rl' : HORIZONTAL;
}

const div = (className: string): HTMLElement => Object.assign(document.createElement('div'), { className });

/** A native scroller that holds a run of a book's parts, and grows and shrinks at both ends without a jolt. */
export class Strip {
  readonly pieces: Placed[] = [];
  readonly screen: HTMLElement;
  readonly scroller = div('strip');
  /** Only a book of fixed pages has one. */
  readonly zoom: Zoom | undefined;
  /** Whether the book has no more parts in a direction. */
  readonly complete: Record<Step, boolean> = { forward: false, backward: false };
  writingMode: string;
  private readonly sheet = div('strip-sheet');
  /** The room that dropped pieces have left at the start. Closing it would stop a fling on an iPhone. */
  private room = 0;
  private shifted = 0;

  constructor(
    private readonly host: LayoutHost,
    private readonly stage: ViewHost,
    private readonly listenTo: (frame: Frame) => void,
  ) {
    this.writingMode = likelyWritingMode(host);
    this.screen = createScreen(stage.element);
    this.screen.append(this.scroller);
    this.scroller.append(this.sheet);
    this.scroller.tabIndex = -1;
    if (host.book.outline.spine.every(({ fixed }) => fixed))
      this.zoom = new Zoom(this.scroller, (level) => (this.sheet.style.transform = `scale(${level})`));
    this.arrange();
  }

  get axis(): Axis {
    return axisOf(this.writingMode);
  }

  /** How much of the strip is in view. */
  get extent(): number {
    return this.scroller[this.axis.alongX ? 'clientWidth' : 'clientHeight'] / (this.zoom?.level ?? 1);
  }

  /** Where the view begins. Adding and dropping pieces changes neither this nor their starts. */
  get position(): number {
    const { alongX, sign } = this.axis;
    const scrolled = alongX ? sign * this.scroller.scrollLeft : this.scroller.scrollTop;
    return scrolled / (this.zoom?.level ?? 1) - this.shifted;
  }

  set position(position: number) {
    const { alongX, sign } = this.axis;
    const scrolled = (position + this.shifted) * (this.zoom?.level ?? 1);
    if (alongX) this.scroller.scrollLeft = sign * scrolled;
    else this.scroller.scrollTop = scrolled;
  }

  /** How far the pieces reach past the view. */
  reserve(step: Step, position = this.position): number {
    const [first, last] = [this.pieces[0], this.pieces.at(-1)];
    if (!first || !last) return 0;
    return step === 'forward'
      ? last.start + last.length - position - this.extent
      : position - first.start + first.gap;
  }

  async begin(unit: Unit): Promise<Placed> {
    const piece = await this.layOut(unit, 'forward');
    this.insert(piece, 'forward');
    return piece;
  }

  /** Adds the next part at one end. Calls must not overlap.  */
  async extend(step: Step, hasTime?: () => boolean): Promise<void> {
    const edge = this.pieces.at(step === 'forward' ? -1 : 0);
    const unit = edge && (await neighbourOf(this.host.book, edge.frame.unit, step));
    if (unit) this.insert(await this.layOut(unit, step, hasTime), step);
    else this.complete[step] = true;
  }

  drop(step: Step): void {
    const piece = step === 'forward' ? this.pieces.pop() : this.pieces.shift();
    if (!piece) return;
    if (piece.element.contains(document.activeElement)) this.scroller.focus({ preventScroll: true });
    if (step === 'backward') this.room += piece.gap + piece.length;
    this.complete[step] = false;
    this.arrange();
    piece.frame.destroy();
    piece.element.remove();
  }

  /** For when the scroll has come to rest. */
  closeRoom(): void {
    if (this.room === 0) return;
    const { position } = this;
    this.shifted -= this.room;
    this.room = 0;
    this.arrange();
    this.position = position;
  }

  destroy(): void {
    for (const { frame } of this.pieces.splice(0)) frame.destroy();
    this.screen.remove();
  }

  private async layOut(unit: Unit, step: Step, hasTime?: () => boolean): Promise<Placed> {
    // Frames stand in reading order for screen readers, and an iframe can't be moved.
    const element = div('strip-piece');
    this.sheet[step === 'forward' ? 'append' : 'prepend'](element);
    const frame = await Frame.create(element);
    try {
      const piece = await layOutPiece(frame, this.host.book, unit, this.host.presentation, this, hasTime);
      this.stage.listenTo(frame.element);
      this.listenTo(frame);
      return { ...piece, element, start: 0 };
    } catch (error) {
      frame.destroy();
      element.remove();
      throw error;
    }
  }

  /** The first part decides which way the strip runs. */
  chooseMode(wanted: string): string {
    if (this.pieces.length === 0) this.writingMode = wanted;
    return this.writingMode;
  }

  private insert(piece: Placed, step: Step): void {
    if (!this.screen.isConnected) return piece.frame.destroy();
    const { position } = this;
    const edge = this.pieces.at(step === 'forward' ? -1 : 0);
    const size = piece.gap + piece.length;
    const lacking = step === 'backward' ? Math.max(0, size - this.room) : 0;
    if (step === 'forward') {
      piece.start = (edge ? edge.start + edge.length : 0) + piece.gap;
      this.pieces.push(piece);
    } else {
      piece.start = (edge ? edge.start - edge.gap : 0) - piece.length;
      this.pieces.unshift(piece);
      this.room -= size - lacking;
      this.shifted += lacking;
    }
    const [along, before] = this.axis.alongX ? ['width', 'margin-inline-start'] : ['height', 'margin-top'];
    piece.element.style.cssText = `${along}: ${piece.length}px; ${before}: ${piece.gap}px`;
    piece.element.classList.add('placed');
    this.arrange();
    if (lacking > 0) this.position = position;
    this.host.willShow(piece.frame);
  }

  private arrange(): void {
    const { alongX, sign } = this.axis;
    const { x, y, width, height } = pageArea(this.host.presentation);
    this.scroller.style.cssText = `left: ${x}px; top: ${y}px; width: ${width}px; height: ${height}px`;
    this.scroller.dir = sign < 0 ? 'rtl' : 'ltr';
    this.scroller.classList.toggle('sideways', alongX);
    this.sheet.style[alongX ? 'paddingInlineStart' : 'paddingTop'] = `${this.room}px`;
  }
}
