/** In points, with y growing downwards. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const widthOf = ({ left, right }: Box): number => right - left;
export const heightOf = ({ top, bottom }: Box): number => bottom - top;
export const areaOf = (box: Box): number => Math.max(0, widthOf(box)) * Math.max(0, heightOf(box));

export function around(boxes: Iterable<Box>): Box {
  const all = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { left, top, right, bottom } of boxes) {
    all.left = Math.min(all.left, left);
    all.top = Math.min(all.top, top);
    all.right = Math.max(all.right, right);
    all.bottom = Math.max(all.bottom, bottom);
  }
  return all;
}

export const common = (a: Box, b: Box): Box => ({
  left: Math.max(a.left, b.left),
  top: Math.max(a.top, b.top),
  right: Math.min(a.right, b.right),
  bottom: Math.min(a.bottom, b.bottom),
});

/** The room between two boxes, which is negative where they overlap. */
export const gapAcross = (a: Box, b: Box): number => Math.max(a.left - b.right, b.left - a.right);
export const gapDown = (a: Box, b: Box): number => Math.max(a.top - b.bottom, b.top - a.bottom);
export const isNear = (a: Box, b: Box, reach: number): boolean =>
  gapAcross(a, b) <= reach && gapDown(a, b) <= reach;

/** Whether most of one box lies in another. */
export const liesIn = (inner: Box, outer: Box): boolean => areaOf(common(inner, outer)) > 0.6 * areaOf(inner);

/** A box as it is seen by someone who reads text that is turned clockwise by so many quarters. */
export function turned({ left, top, right, bottom }: Box, quarters: number): Box {
  const turns = (quarters + 4) % 4;
  return turns === 0
    ? { left, top, right, bottom }
    : turned({ left: top, right: bottom, top: -right, bottom: -left }, turns - 1);
}

/** Groups of boxes, from the top down, with nothing beside each other but within a group. */
export function bandsOf<Item extends Box>(items: Item[]): Item[][] {
  const bands: Item[][] = [];
  let bottom = -Infinity;
  for (const item of [...items].sort((a, b) => a.top - b.top)) {
    // Lines that are set close overlap a little.
    if (item.top > bottom - Math.min(3, heightOf(item) / 4)) bands.push([]);
    bands.at(-1)?.push(item);
    bottom = Math.max(bottom, item.bottom);
  }
  return bands;
}
