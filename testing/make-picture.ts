import { PNG } from 'pngjs';

/** A PNG of a disc. Colours are [red, green, blue, opacity]. */
export function makePicture({
  width = 200,
  height = 300,
  disc = [250, 210, 40, 255],
  ground = [30, 70, 190, 255],
} = {}) {
  const png = new PNG({ width, height });
  for (let pixel = 0; pixel < width * height; pixel++) {
    const distance = Math.hypot((pixel % width) - width / 2, pixel / width - height / 2);
    png.data.set(distance < 0.4 * Math.min(width, height) ? disc : ground, 4 * pixel);
  }
  return PNG.sync.write(png);
}
