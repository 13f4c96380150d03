/** Draws the icon, an open book inside a timer's dial, in every form: `npx tsx scripts/icons.ts`. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { chromium } from 'playwright-core';
import { PALETTES } from '../src/ui/tokens';

const { accent, paper } = PALETTES.light;
const TICKS = 24;
const LIT_TICKS = 16;
const PAGE = 'M-1.6 -9.5C-6 -14 -14 -15 -21 -13.5V12.5C-14 11.2 -6.5 12 -1.6 16Z';

/** In a square from -50 to 50. */
function mark(color: string, scale: number): string {
  const ticks = Array.from(
    { length: TICKS },
    (_, tick) =>
      `<path d="M0 -38v${tick % 6 === 0 ? 7 : 4}" transform="rotate(${(360 * tick) / TICKS})" opacity="${tick <= LIT_TICKS ? 1 : 0.35}"/>`,
  );
  return `<g transform="scale(${scale})" fill="${color}"><path d="${PAGE}"/><path d="${PAGE}" transform="scale(-1 1)"/>
<g stroke="${color}" stroke-width="2.6" stroke-linecap="round">${ticks.join('')}</g></g>`;
}

const ground = (corner: number): string =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${accent}"/>`;
const svg = (content: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${content}</svg>\n`;

const rounded = ground(22) + mark(paper, 1);
const PICTURES: [path: string, pixels: number, content: string][] = [
  ['assets/icon.png', 1024, ground(0) + mark(paper, 1)],
  ['assets/adaptive-icon.png', 1024, mark(paper, 0.68)],
  ['assets/splash.png', 640, ground(50) + mark(paper, 1)],
  ['assets/notification-icon.png', 96, mark('#fff', 1.2)],
  ['public/icons/icon-192.png', 192, rounded],
  ['public/icons/icon-512.png', 512, rounded],
  ['public/icons/maskable-512.png', 512, ground(0) + mark(paper, 0.9)],
];

mkdirSync('public/icons', { recursive: true });
writeFileSync('public/icons/icon.svg', svg(rounded));
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage();
for (const [path, pixels, content] of PICTURES) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`<body style="margin:0;line-height:0">${svg(content)}`);
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
