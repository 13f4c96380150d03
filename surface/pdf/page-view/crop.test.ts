import { expect, it } from 'vitest';
import { coveredPart } from './crop';

const letter = (x, baseline, turn = 0) => ({ text: 'a', x, baseline, width: 10, size: 10, turn });
const image = (left, top, right, bottom) => ({ kind: 'image', left, top, right, bottom });
const page = (content) => ({ number: 1, width: 400, height: 500, glyphs: [], drawings: [], ...content });

it('finds the part of a page that is used from its letters, turned ones too, and its drawings', () => {
  const glyphs = [letter(40, 100), letter(300, -380, 1), { ...letter(0, 495), text: ' ' }];
  const { x, y, width, height } = coveredPart(page({ glyphs, drawings: [image(100, 50, 200, 400)] }));
  expect([400 * x, 500 * y, 400 * (x + width), 500 * (y + height)].map(Math.round)).toEqual([
    40, 50, 388, 400,
  ]);
});

it('leaves a scan, an annotated page and an empty one to be judged by their picture', () => {
  const glyphs = [letter(40, 100)];
  const pages = [{ glyphs, drawings: [image(0, 0, 400, 500)] }, { glyphs, annotated: true }, {}];
  expect(pages.map((content) => coveredPart(page(content)))).toEqual([null, null, null]);
});
