import { colord } from 'colord';

const MAX_HEIGHT = 600;
const MAX_WIDTH = 600;
const QUALITY = 0.85;
const SAMPLE_SIZE = 24;

function draw(picture: CanvasImageSource, width: number, height: number): CanvasRenderingContext2D {
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) throw new Error('There is no canvas');
  context.fillStyle = '#fff';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(picture, 0, 0, width, height);
  return context;
}

/** The commonest colour, where a vivid one outweighs white, black and grey. */
function dominantColour({ data }: ImageData): string {
  const bins = new Map<number, { r: number; g: number; b: number; count: number; weight: number }>();
  for (let index = 0; index < data.length; index += 4) {
    const [r = 0, g = 0, b = 0] = data.subarray(index, index + 3);
    const key = ((r >> 5) << 6) | ((g >> 5) << 3) | (b >> 5);
    const bin = bins.get(key) ?? { r: 0, g: 0, b: 0, count: 0, weight: 0 };
    const weight = 0.1 + (Math.max(r, g, b) - Math.min(r, g, b)) / 255;
    bins.set(key, {
      r: bin.r + r,
      g: bin.g + g,
      b: bin.b + b,
      count: bin.count + 1,
      weight: bin.weight + weight,
    });
  }
  const { r, g, b, count } = [...bins.values()].reduce((best, bin) =>
    bin.weight > best.weight ? bin : best,
  );
  return colord({ r: r / count, g: g / count, b: b / count }).toHex();
}

/** A small JPEG in base64 and its colour. Null for a picture that can't be drawn, which is no reason to refuse a book. */
export async function prepareCover(picture: Blob): Promise<{ cover: string; coverColor: string } | null> {
  const image = Object.assign(new Image(), { src: URL.createObjectURL(picture) });
  try {
    await new Promise((onload, onerror) => Object.assign(image, { onload, onerror }));
    const { naturalWidth: width, naturalHeight: height } = image;
    const scale = Math.min(
      picture.type.includes('svg') ? Infinity : 1,
      MAX_HEIGHT / height,
      MAX_WIDTH / width,
    );
    const { canvas } = draw(image, Math.ceil(width * scale), Math.ceil(height * scale));
    return {
      cover: canvas.toDataURL('image/jpeg', QUALITY).replace(/^.*?,/, ''),
      coverColor: dominantColour(
        draw(canvas, SAMPLE_SIZE, SAMPLE_SIZE).getImageData(0, 0, SAMPLE_SIZE, SAMPLE_SIZE),
      ),
    };
  } catch {
    // The book gets a typographic cover instead.
    return null;
  } finally {
    URL.revokeObjectURL(image.src);
  }
}
