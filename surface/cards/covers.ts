/** The picture of a year: a heading over the covers of its books, which a video puts down one by one. */
import type { Card, CardCover } from '@/domain/card';
import { fontStack, loadTypeface } from '../reading/typefaces';
import { createCanvas, loadCover, paintBackdrop } from './backdrop';
import { clamp, HOLD_SECONDS, LEAD_SECONDS, type Scene } from './scene';
import { LINE_HEIGHT, typeset } from './typeset';

const MARGIN = 88;
const HEADING_HEIGHT = 110;
const CAPTION = { size: 42, height: 92 };
const COVER_RATIO = 1.5;
const MAX_COVER_WIDTH = 400;
/** The room between covers, as a share of their width. */
const GAP = 0.11;
const FOIL = '#f6ead0';
const COVER_SECONDS = 0.3;
const MAX_COVERS_SECONDS = 8;

interface Box {
  width: number;
  height: number;
}

/** The number of columns that lets the covers be largest, with rows of about the same length. */
function gridFor(count: number, box: Box): { columns: number; rows: number; width: number } {
  const grids = Array.from({ length: count }, (_, index) => {
    const rows = index + 1;
    const columns = Math.ceil(count / rows);
    const across = box.width / (columns + (columns - 1) * GAP);
    const down = box.height / (rows * COVER_RATIO + (rows - 1) * GAP);
    return { columns, rows, width: Math.floor(Math.min(across, down, MAX_COVER_WIDTH)) };
  });
  return grids.reduce((best, grid) => (grid.width > best.width ? grid : best), {
    columns: 1,
    rows: 1,
    width: 0,
  });
}

function drawCentred(
  context: CanvasRenderingContext2D,
  text: string,
  family: string,
  box: Box,
  x: number,
  y: number,
): void {
  const { size, lines } = typeset(context, text, family, box);
  const leading = size * LINE_HEIGHT;
  Object.assign(context, { textAlign: 'center', textBaseline: 'middle' });
  lines.forEach((line, index) =>
    context.fillText(line.text.trim(), x, y + (index - (lines.length - 1) / 2) * leading),
  );
}

/** A book without a picture gets its title on cloth. */
function letter({ title, color }: CardCover, family: string): HTMLCanvasElement {
  const [width, height] = [MAX_COVER_WIDTH, MAX_COVER_WIDTH * COVER_RATIO];
  const cloth = createCanvas(width, height);
  Object.assign(cloth, { fillStyle: color }).fillRect(0, 0, width, height);
  Object.assign(cloth, { strokeStyle: `${FOIL}66`, lineWidth: 3 }).strokeRect(
    32,
    28,
    width - 60,
    height - 56,
  );
  cloth.fillStyle = FOIL;
  const shortTitle = [...title].slice(0, 90).join('');
  drawCentred(
    cloth,
    shortTitle,
    family,
    { width: width * 0.7, height: height * 0.4 },
    width / 2,
    height * 0.45,
  );
  return cloth.canvas;
}

/** At the size it is drawn in, so that a long year does not hold every full picture in memory. */
async function faceOf(cover: CardCover, family: string, width: number): Promise<HTMLCanvasElement> {
  const picture = await loadCover(cover.url);
  const source = picture ?? letter(cover, family);
  const scale = Math.min(width / source.width, (width * COVER_RATIO) / source.height);
  const face = createCanvas(Math.ceil(source.width * scale), Math.ceil(source.height * scale));
  face.imageSmoothingQuality = 'high';
  face.drawImage(source, 0, 0, face.canvas.width, face.canvas.height);
  picture?.close();
  return face.canvas;
}

export async function createCoversScene(card: Card, covers: CardCover[]): Promise<Scene> {
  const { design, text, title } = card;
  await loadTypeface(document, design.family, text + title + covers.map((cover) => cover.title).join(''));
  const family = fontStack(design.family);
  const backdrop = paintBackdrop(card, await loadCover(card.coverUrl));
  const { width, height } = backdrop.canvas;
  const words = HEADING_HEIGHT + CAPTION.height;
  const grid = gridFor(covers.length, { width: width - 2 * MARGIN, height: height - 2 * MARGIN - words });
  const faces: HTMLCanvasElement[] = [];
  for (const cover of covers) faces.push(await faceOf(cover, family, grid.width));

  const gap = grid.width * GAP;
  const step = { x: grid.width + gap, y: grid.width * COVER_RATIO + gap };
  const top = (height - words - (grid.rows * step.y - gap)) / 2;
  backdrop.fillStyle = design.fg;
  drawCentred(
    backdrop,
    text,
    family,
    { width: width - 2 * MARGIN, height: HEADING_HEIGHT },
    width / 2,
    top + HEADING_HEIGHT / 2,
  );
  backdrop.font = `italic ${CAPTION.size}px ${family}`;
  backdrop.fillText(title, width / 2, top + HEADING_HEIGHT + CAPTION.size / 2);

  const secondsEach = Math.min(COVER_SECONDS, MAX_COVERS_SECONDS / Math.max(1, covers.length));
  return {
    width,
    height,
    seconds: LEAD_SECONDS + covers.length * secondsEach + HOLD_SECONDS,
    draw(context, time) {
      context.drawImage(backdrop.canvas, 0, 0);
      context.save();
      Object.assign(context, { shadowColor: '#00000059', shadowBlur: gap, shadowOffsetY: gap / 4 });
      faces.forEach((face, index) => {
        const row = Math.floor(index / grid.columns);
        const inRow = Math.min(grid.columns, faces.length - row * grid.columns);
        const middle = width / 2 + ((index % grid.columns) - (inRow - 1) / 2) * step.x;
        const foot = top + words + (row + 1) * step.y - gap;
        context.globalAlpha = clamp((time - LEAD_SECONDS) / secondsEach - index);
        context.drawImage(face, middle - face.width / 2, foot - face.height);
      });
      context.restore();
    },
  };
}
