import { PDFDocument, StandardFonts } from 'pdf-lib';

/** A file as `{ name, bytes }`, whose every line names its page. */
export async function makePdf({ title = 'A Generated Paper', pages = 20, name = 'generated.pdf' } = {}) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  if (title) pdf.setTitle(title);
  for (let number = 1; number <= pages; number++) {
    const page = pdf.addPage([420, 595]);
    for (let line = 1; line <= 20; line++) {
      page.drawText(`Sheet ${number} line ${line} keeps the reader company.`, {
        x: 70,
        y: 530 - line * 22,
        size: 14,
        font,
      });
    }
  }
  return { name, bytes: await pdf.save() };
}
