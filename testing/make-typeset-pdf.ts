import { PDFDocument, PDFName, StandardFonts } from 'pdf-lib';
import { PNG } from 'pngjs';

const FACES = {
  text: StandardFonts.TimesRoman,
  italic: StandardFonts.TimesRomanItalic,
  bold: StandardFonts.TimesRomanBold,
  code: StandardFonts.Courier,
  math: StandardFonts.Symbol,
};

/** A picture of one colour, or with `ink` a scan of two columns of lines. */
function picture({ colour = [255, 255, 255], ink = false }) {
  const png = new PNG({ width: 200, height: 280 });
  for (let index = 0; index < 200 * 280; index++) {
    const [x, y] = [index % 200, Math.floor(index / 200)];
    const inked = ink && y > 20 && y < 260 && y % 8 < 2 && Math.abs(Math.abs(x - 100) - 46) < 38;
    png.data.set([...(inked ? [0, 0, 0] : colour), 255], 4 * index);
  }
  return PNG.sync.write(png);
}

/**
 * A PDF from a function for each page, which puts things where it wants them. Heights count down from the top.
 * `labels` are the entries of a /PageLabels tree.
 */
export async function typeset(pages, { labels = null, size = [420, 595] } = {}) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const fonts = Object.fromEntries(
    Object.entries(FACES).map(([face, name]) => [face, pdf.embedStandardFont(name)]),
  );
  for (const [index, fill] of pages.entries()) {
    const page = pdf.addPage(size);
    const up = (y) => page.getHeight() - y;
    /** Gives where the text ends. */
    const text = (words, x, y, { face = 'text', size = 11 } = {}) => {
      page.drawText(words, { x, y: up(y), size, font: fonts[face] });
      // The library's own measure has kerning, which it does not draw.
      return [...words].reduce((end, letter) => end + fonts[face].widthOfTextAtSize(letter, size), x);
    };
    await fill({
      number: index + 1,
      page,
      text,
      /** A line that starts with a tab is indented. */
      lines: (lines, x, y, options = {}) =>
        lines.forEach((line, row) =>
          text(line.trim(), x + (line[0] === '\t' ? 14 : 0), y + 1.25 * (options.size ?? 11) * row, options),
        ),
      rule: (x, y, width) =>
        page.drawLine({ start: { x, y: up(y) }, end: { x: x + width, y: up(y) }, thickness: 0.5 }),
      disc: (x, y, radius) => page.drawCircle({ x, y: up(y), size: radius }),
      image: async (look, x, y, width, height) =>
        page.drawImage(await pdf.embedPng(picture(look)), { x, y: up(y + height), width, height }),
      damage: () =>
        page.node.set(
          PDFName.of('Contents'),
          pdf.context.register(pdf.context.stream('not deflated', { Filter: 'FlateDecode' })),
        ),
    });
  }
  if (labels) pdf.catalog.set(PDFName.of('PageLabels'), pdf.context.obj({ Nums: labels }));
  return { name: 'typeset.pdf', bytes: await pdf.save() };
}

const WORDS = 'amber birch cedar delta ember fjord grove heath inlet jetty knoll larch'.split(' ');
/** A line that no other has, of about one width. */
export const lineOf = (page, side, row) =>
  `the ${side} ${WORDS[page % 12]} road runs on and on, past stone ${row + 10}, and then`;

/** Two columns of one long sentence under a running head, with a footnote on each page. Page 3 is printed "1". */
export const makePaper = (count = 8) =>
  typeset(
    Array.from({ length: count }, () => ({ number, text, lines, rule }) => {
      text('Notes from the Road', 50, 36, { face: 'italic', size: 9 });
      for (const [side, x] of [
        ['left', 30],
        ['right', 310],
      ]) {
        const rows = Array.from({ length: 48 }, (_, row) => lineOf(number, side, row));
        const end = text(rows[0], x, 70);
        if (side === 'left') text(String(number), end, 66, { size: 7 });
        lines(rows.slice(1), x, 83.75);
      }
      rule(30, 745, 80);
      text(
        `A footnote about the ${WORDS[number % 12]} road.`,
        text(String(number), 30, 755, { size: 6 }),
        758,
        { size: 8 },
      );
      text(number < 3 ? 'i'.repeat(number) : String(number - 2), 295, 800);
    }),
    { size: [595, 842], labels: [0, { S: 'r' }, 2, { S: 'D' }] },
  );
