/** Pictures that are backgrounds, and pictures on a dark page. */
import { colord } from 'colord';
import type { Styles } from './blocks';
import { isGrey } from './colours';
import { BACKGROUND_PICTURE, force } from './reader-css';

/** A background no larger than this is an ornament beside the text, and not a picture under it. */
const MAX_ORNAMENT_SIZE = 100;
const SAMPLE_SIZE = 32;
const MAX_SAMPLED_SHAPES = 300;
/** A picture with less than this share of clear pixels brings its own ground. */
const MIN_CLEAR_SHARE = 0.1;
const DIMMED = 'brightness(0.85)';

async function loadPicture(background: string): Promise<HTMLImageElement | null> {
  const src = /^url\("?(.*?)"?\)/.exec(background)?.[1] ?? '';
  const image = new Image();
  await new Promise((done) => Object.assign(image, { onload: done, onerror: done, src }));
  return image.naturalWidth > 0 ? image : null;
}

/** A background shows whole where it is the content, stands above text that would cover it, and goes if it is a texture. */
export async function showBackgrounds(styles: Styles): Promise<void> {
  const pictured = [...styles].filter(([, style]) => style.backgroundImage.startsWith('url('));
  const showing = pictured.map(async ([element, style]) => {
    const repeats = !style.backgroundRepeat.includes('no-repeat');
    const picture = await loadPicture(style.backgroundImage);
    const [width, height] = [picture?.naturalWidth ?? 0, picture?.naturalHeight ?? 0];
    const hasContent = element.textContent.trim() !== '' || element.querySelector('img, svg') !== null;
    const isBody = element.localName === 'body';
    if (!picture || (hasContent && (repeats || isBody)))
      return force(element, { 'background-image': 'none' });
    const isOrnament = !isBody && Math.min(width, height) <= MAX_ORNAMENT_SIZE;
    if (!hasContent) element.setAttribute(BACKGROUND_PICTURE, '');
    if (isOrnament) return;
    const fitted = `min(${height}px, var(--reader-page-width) * ${height / width}, var(--reader-page-height) - 2em)`;
    force(element, { 'background-repeat': 'no-repeat', 'background-origin': 'border-box' });
    if (hasContent)
      return force(element, {
        'padding-top': fitted,
        'background-size': `auto ${fitted}`,
        'background-position': 'top',
      });
    force(element, {
      'background-size': 'contain',
      'max-height': 'var(--reader-page-height)',
      'break-inside': 'avoid',
    });
    if (isBody)
      force(element, {
        display: 'flow-root',
        'min-height': 'var(--reader-page-height)',
        'background-position': 'center',
      });
    else if (element.offsetHeight < MAX_ORNAMENT_SIZE / 2) force(element, { height: fitted });
  });
  await Promise.all(showing);
}

type Colour = { r: number; g: number; b: number };

/** What is drawn of a picture. Null where it has a ground of its own. */
function inksOfImage(image: HTMLImageElement, context: CanvasRenderingContext2D): Colour[] | null {
  if (image.naturalWidth === 0) return null;
  context.clearRect(0, 0, SAMPLE_SIZE, SAMPLE_SIZE);
  context.drawImage(image, 0, 0, SAMPLE_SIZE, SAMPLE_SIZE);
  const { data } = context.getImageData(0, 0, SAMPLE_SIZE, SAMPLE_SIZE);
  const inks: Colour[] = [];
  let clear = 0;
  for (let index = 0; index < data.length; index += 4) {
    const [r = 0, g = 0, b = 0, alpha = 0] = data.subarray(index, index + 4);
    if (alpha < 200) clear++;
    if (alpha > 24) inks.push({ r, g, b });
  }
  return clear < MIN_CLEAR_SHARE * SAMPLE_SIZE ** 2 ? null : inks;
}

function inksOfDrawing(svg: Element): Colour[] | null {
  if (svg.querySelector('image')) return null;
  // Its text and lines are made for a light page, as a picture's are.
  force(svg, { '--reader-ink': '#000', color: '#000' });
  const view = svg.ownerDocument.defaultView as Window;
  return [...svg.querySelectorAll('*')].slice(0, MAX_SAMPLED_SHAPES).flatMap((shape) => {
    const { fill, stroke, stopColor } = view.getComputedStyle(shape);
    return [fill, stroke, stopColor].map((paint) => colord(paint).rgba);
  });
}

/** On a dark page a picture is dimmed. If its ground is clear, one in greys is inverted and any other gets a light ground. */
export function suitDarkPage(body: HTMLElement): void {
  const pictures = [...body.querySelectorAll('img, svg:not(svg svg)')];
  let context: CanvasRenderingContext2D | null | undefined;
  for (const picture of pictures) {
    context ??= document.createElement('canvas').getContext('2d', { willReadFrequently: true });
    let inks: Colour[] | null = null;
    try {
      if (picture.localName === 'svg') inks = inksOfDrawing(picture);
      else if (context) inks = inksOfImage(picture as HTMLImageElement, context);
    } catch {
      // A browser may refuse to give the pixels of an SVG file, which is then taken for black lines.
      [inks, context] = [[], null];
    }
    const isLight = inks?.length && inks.every(({ r, g, b }) => r + g + b > 450);
    if (!inks || isLight) force(picture, { filter: DIMMED });
    else if (inks.every(isGrey)) force(picture, { filter: 'invert(0.9)' });
    else force(picture, { filter: DIMMED, 'background-color': '#f4f0e6' });
  }
}
