import type { Point } from './book-view';

/** Cuts a polygon along a line, keeping the side where `side` is not negative. */
function cut(polygon: Point[], side: (point: Point) => number): Point[] {
  return polygon.flatMap((point, index) => {
    const next = polygon[(index + 1) % polygon.length] ?? point;
    const [here, there] = [side(point), side(next)];
    const share = here / (here - there);
    const crossing = { x: point.x + (next.x - point.x) * share, y: point.y + (next.y - point.y) * share };
    return [...(here >= 0 ? [point] : []), ...(here * there < 0 ? [crossing] : [])];
  });
}

const clipPath = (polygon: Point[]): string =>
  polygon.length < 3 ? 'inset(100%)' : `polygon(${polygon.map(({ x, y }) => `${x}px ${y}px`).join()})`;

/**
 * Folds a live page back from its outer corner. The page is clipped at the fold, and what was cut off is drawn
 * mirrored in the fold as the back of the sheet.
 */
export class Curl {
  private readonly shadow = Object.assign(document.createElement('div'), { className: 'fill' });
  private readonly back = Object.assign(document.createElement('div'), { className: 'fill' });

  /** `edge` is 1 where the page lifts from the right, and -1 from the left. */
  constructor(
    private readonly page: HTMLElement,
    private readonly edge: number,
  ) {
    for (const layer of [this.shadow, this.back]) layer.style.cssText = 'z-index: 3; pointer-events: none';
    page.after(this.shadow, this.back);
  }

  /** `share` runs from 0, lying flat, to 1, gone. `lift` is how far the finger has pulled the corner up. */
  draw(share: number, lift: number): void {
    const [width, height] = [innerWidth, innerHeight];
    const corner = { x: this.edge > 0 ? width : 0, y: lift >= 0 ? height : 0 };
    const pull = {
      x: -this.edge * Math.max(1, 2 * width * share),
      y: -lift * Math.sin(Math.PI * Math.sqrt(share)),
    };
    const length = Math.hypot(pull.x, pull.y);
    const normal = { x: pull.x / length, y: pull.y / length };
    const fromFold = ({ x, y }: Point) => (x - corner.x) * normal.x + (y - corner.y) * normal.y - length / 2;

    const sheet = [
      { x: 0, y: 0 },
      { x: width, y: 0 },
      { x: width, y: height },
      { x: 0, y: height },
    ];
    const lifted = cut(sheet, (point) => -fromFold(point));
    const mirrored = lifted.map((point) => ({
      x: point.x - 2 * fromFold(point) * normal.x,
      y: point.y - 2 * fromFold(point) * normal.y,
    }));
    this.page.style.clipPath = clipPath(cut(sheet, fromFold));
    this.back.style.clipPath = clipPath(mirrored);

    // A CSS gradient runs through the box's centre, and is just long enough to reach its corners.
    const fold =
      (Math.abs(width * normal.x) + Math.abs(height * normal.y)) / 2 -
      fromFold({ x: width / 2, y: height / 2 });
    const reach = Math.min(length / 2, 160);
    const gradient = (...stops: [opacity: number, offset: number][]) =>
      `linear-gradient(${Math.atan2(normal.x, -normal.y)}rad, ${stops.map(([opacity, offset]) => `rgb(0 0 0 / ${opacity}) ${fold + offset}px`).join()})`;
    this.back.style.background = `${gradient([0.26, 0], [0.02, reach * 0.3], [0.05, reach * 0.6], [0.1, length / 2])}, var(--sheet-back)`;
    this.shadow.style.background = gradient([0, -reach * 0.7], [0.35 * (1 - share), 0], [0, 1]);
  }

  remove(): void {
    this.shadow.remove();
    this.back.remove();
    this.page.style.clipPath = '';
  }
}
