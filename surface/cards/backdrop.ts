import { colord } from 'colord';
import { CARD_HEIGHTS, CARD_WIDTH, type Card } from '@/domain/card';
import { loadBlob } from '../load';

const GRAIN_SPECKS = 30_000;
const BLUR_STEPS = [12, 48, 192];

export function createCanvas(width: number, height: number): CanvasRenderingContext2D {
  return Object.assign(document.createElement('canvas'), { width, height }).getContext(
    '2d',
  ) as CanvasRenderingContext2D;
}

/** Shrinking and enlarging in steps blurs a picture without the filters that WebKit's canvas lacks. */
function blurred(picture: ImageBitmap): CanvasImageSource {
  return BLUR_STEPS.reduce<CanvasImageSource>((source, size) => {
    const step = createCanvas(size, size);
    step.imageSmoothingQuality = 'high';
    step.drawImage(source, 0, 0, size, size);
    return step.canvas;
  }, picture);
}

/** A cover that can't be read is left out, or drawn as cloth. The preview shows that before anything is saved. */
export const loadCover = async (url: string | null): Promise<ImageBitmap | null> =>
  url
    ? loadBlob(url)
        .then((blob) => createImageBitmap(blob))
        .catch(() => null)
    : null;

export function paintBackdrop(
  { design: { bg, background, shape } }: Card,
  cover: ImageBitmap | null,
): CanvasRenderingContext2D {
  const [width, height] = [CARD_WIDTH, CARD_HEIGHTS[shape]];
  const context = createCanvas(width, height);
  const base = colord(bg);
  const fill = (style: string | CanvasGradient) =>
    Object.assign(context, { fillStyle: style }).fillRect(0, 0, width, height);
  const shade = (gradient: CanvasGradient, from: typeof base, to: typeof base) => {
    gradient.addColorStop(0, from.toRgbString());
    gradient.addColorStop(1, to.toRgbString());
    fill(gradient);
  };

  fill(bg);
  if (background === 'dawn')
    shade(
      context.createLinearGradient(0, 0, width, height),
      base.rotate(-28).darken(0.06),
      base.rotate(16).lighten(0.04),
    );
  if (background === 'glow' || (background === 'cover' && !cover))
    shade(
      context.createRadialGradient(width * 0.25, height * 0.2, 0, width * 0.4, height * 0.4, height),
      base.lighten(0.11),
      base.darken(0.07),
    );
  if (background === 'cover' && cover) {
    context.drawImage(blurred(cover), 0, 0, width, height);
    fill(base.alpha(0.7).toRgbString());
  }
  if (background === 'paper') {
    // The same specks every time, so that the saved card is the one that was seen.
    let seed = 1;
    const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
    context.fillStyle = base.isDark() ? '#ffffff0a' : '#5a3c140d';
    for (let speck = 0; speck < GRAIN_SPECKS; speck++)
      context.fillRect(random() * width, random() * height, 1 + 3 * random(), 1.5);
    shade(
      context.createRadialGradient(width / 2, height / 2, height / 3, width / 2, height / 2, height),
      colord('#50320a00'),
      colord('#50320a26'),
    );
  }
  return context;
}
