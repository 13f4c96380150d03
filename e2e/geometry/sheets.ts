import { PHONE } from '../support/chromium';

const FIRST_SCREENS = 5;
const LATER_SHARES = [0.15, 0.45, 0.75];
const SHOT_WIDTH = 234;

/** Pictures of a book's first screens and of some later ones. */
export async function photograph(surface, file, theme) {
  await surface.resize(PHONE);
  const { totalPages } = (await surface.open(file, { theme })).facts;
  const shots = [];
  const shoot = async () => shots.push(await surface.page.screenshot({ type: 'jpeg', quality: 80 }));
  do await shoot();
  while (shots.length < FIRST_SCREENS && (await surface.turn()));
  for (const share of totalPages > FIRST_SCREENS ? LATER_SHARES : []) {
    await surface.call('goTo', { page: Math.ceil(share * totalPages) });
    await shoot();
  }
  return shots;
}

/** Puts the pictures of several books on one sheet. */
export async function writeSheet(surface, books, path) {
  const page = await surface.page
    .context()
    .browser()
    .newPage({ viewport: { width: 8 * (SHOT_WIDTH + 4), height: 400 } });
  await page.setContent(
    '<body style="margin: 0; display: flex; flex-wrap: wrap; gap: 4px; background: #777">',
  );
  await page.evaluate(
    async ([shots, width]) => {
      for (const { name, src } of shots) {
        const figure = document.body.appendChild(document.createElement('div'));
        figure.style.cssText = `display: grid; width: ${width}px; font: 12px/16px sans-serif; color: #fff; overflow: hidden`;
        const image = Object.assign(new Image(width), { src });
        figure.append(name.slice(0, 32), image);
        await image.decode();
      }
    },
    [
      books.flatMap(({ name, shots }) =>
        shots.map((shot) => ({ name, src: `data:image/jpeg;base64,${shot.toString('base64')}` })),
      ),
      SHOT_WIDTH,
    ],
  );
  await page.screenshot({ path, fullPage: true });
  await page.close();
}
