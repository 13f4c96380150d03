/** A quote over its book's title. A video brings its words one by one. */
import { colord } from 'colord';
import type { Card } from '@/domain/card';
import { fontStack, loadTypeface } from '../reading/typefaces';
import { loadCover, paintBackdrop } from './backdrop';
import { clamp, HOLD_SECONDS, LEAD_SECONDS, type Scene } from './scene';
import { LINE_HEIGHT, typeset } from './typeset';

const MARGIN = 112;
const CREDIT = { height: 132, gap: 56, titleSize: 34, authorSize: 30 };
const MARK_HEIGHT = 96;
/** About 200 words a minute. */
const WORD_SECONDS = 0.3;
const RIGHT_TO_LEFT = /^\P{L}*[\p{Script=Arabic}\p{Script=Hebrew}]/u;

function shortened(context: CanvasRenderingContext2D, text: string, width: number): string {
  const letters = [...text].slice(0, 200);
  if (context.measureText(text).width <= width) return text;
  while (letters.length > 0 && context.measureText(`${letters.join('')}…`).width > width) letters.pop();
  return `${letters.join('').trimEnd()}…`;
}

export async function createQuoteScene(card: Card): Promise<Scene> {
  const { design, text, title, author } = card;
  const [cover] = await Promise.all([
    loadCover(card.coverUrl),
    loadTypeface(document, design.family, text + title + author),
  ]);
  const backdrop = paintBackdrop(card, cover);
  const { width, height } = backdrop.canvas;
  const family = fontStack(design.family);
  const box = {
    width: width - 2 * MARGIN,
    height: height - 2 * MARGIN - MARK_HEIGHT - CREDIT.height - CREDIT.gap,
  };
  const { size, lines } = typeset(backdrop, text, family, box);
  const leading = size * LINE_HEIGHT;
  const top = MARGIN + MARK_HEIGHT + (box.height - lines.length * leading) / 2;
  const rtl = RIGHT_TO_LEFT.test(text);
  /** From a distance along the line to the canvas. */
  const along = (distance: number) => (rtl ? width - MARGIN - distance : MARGIN + distance);
  const band = (context: CanvasRenderingContext2D, from: number, to: number, y: number, thickness: number) =>
    context.rect(Math.min(along(from), along(to)), y, Math.abs(to - from), thickness);
  const accent = colord(colord(design.bg).isDark() ? '#e9b45c' : '#f2b632');
  const textStyle = {
    direction: rtl ? 'rtl' : 'ltr',
    textAlign: 'start',
    textBaseline: 'middle',
    fillStyle: design.fg,
  };

  // What never moves is drawn once, on the backdrop.
  const creditTop = top + lines.length * leading + CREDIT.gap;
  const coverWidth = cover ? Math.min(CREDIT.height, (CREDIT.height * cover.width) / cover.height) : 0;
  const indent = cover ? coverWidth + 28 : 0;
  if (cover)
    backdrop.drawImage(cover, Math.min(along(0), along(coverWidth)), creditTop, coverWidth, CREDIT.height);
  Object.assign(backdrop, textStyle, { font: `700 ${CREDIT.titleSize}px ${family}` });
  backdrop.fillText(
    shortened(backdrop, title, box.width - indent),
    along(indent),
    creditTop + CREDIT.height / 2 - (author ? 22 : 0),
  );
  Object.assign(backdrop, { font: `italic ${CREDIT.authorSize}px ${family}`, globalAlpha: 0.85 });
  backdrop.fillText(
    shortened(backdrop, author, box.width - indent),
    along(indent),
    creditTop + CREDIT.height / 2 + 24,
  );
  Object.assign(backdrop, { font: `700 190px ${family}`, globalAlpha: 0.35, textBaseline: 'alphabetic' });
  backdrop.fillText(rtl ? '”' : '“', along(-6), top + 56);

  const wordCount = lines.reduce((sum, line) => sum + line.wordEnds.length, 0);
  return {
    width,
    height,
    seconds: LEAD_SECONDS + wordCount * WORD_SECONDS + HOLD_SECONDS,
    draw(context, time) {
      context.drawImage(backdrop.canvas, 0, 0);
      let words = (time - LEAD_SECONDS) / WORD_SECONDS;
      lines.forEach(({ text: written, wordEnds }, index) => {
        const y = top + (index + 0.5) * leading;
        const wordsShown = Math.min(wordEnds.length, Math.floor(words));
        const [shown, next] = [wordEnds[wordsShown - 1] ?? 0, wordEnds[wordsShown]];
        const share = clamp(words - wordsShown);
        words -= wordEnds.length;
        if (wordsShown < 0) return;

        const marked = shown + ((next ?? shown) - shown) * share;
        context.beginPath();
        if (design.highlighter === 'marker' && marked > 0)
          band(context, -8, marked + 8, y - size * 0.52, size * 1.08);
        if (design.highlighter === 'underline')
          band(context, 0, marked, y + size * 0.56, Math.max(3, size / 16));
        Object.assign(context, {
          fillStyle: accent.alpha(design.highlighter === 'marker' ? 0.34 : 0.9).toRgbString(),
        }).fill();

        // The line is drawn whole and clipped, so that letters join and run as their script has them.
        const pieces =
          next === undefined
            ? [[-MARGIN, width, 1] as const]
            : [
                [-MARGIN, wordsShown > 0 ? shown + 2 : -MARGIN, 1] as const,
                [wordsShown > 0 ? shown + 2 : -MARGIN, next + 2, clamp(3 * share)] as const,
              ];
        for (const [from, to, globalAlpha] of pieces) {
          context.save();
          context.beginPath();
          band(context, from, to, y - leading, 2 * leading);
          context.clip();
          Object.assign(context, textStyle, { font: `${size}px ${family}`, globalAlpha }).fillText(
            written,
            along(0),
            y,
          );
          context.restore();
        }
      });
    },
  };
}
