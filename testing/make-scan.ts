import { appendFileSync, writeFileSync } from 'node:fs';

const [WIDTH, HEIGHT] = [500, 800];

/**
 * Writes a PDF as scanners do: a picture a page, each page's objects beside its picture, and one flat list of pages.
 * A page takes 400 kB, and its text begins "Scanned sheet n".
 */
export function writeScan(path, megabytes) {
  const pages = Math.round((megabytes * 1e6) / (WIDTH * HEIGHT));
  const picture = Buffer.alloc(WIDTH * HEIGHT, 235);
  const offsets = [];
  let size = 0;
  const write = (...parts) => {
    const bytes = Buffer.concat(parts.map((part) => Buffer.from(part)));
    (size ? appendFileSync : writeFileSync)(path, bytes);
    size += bytes.length;
  };
  const add = (entries, stream) => {
    const body = stream ? [`/Length ${stream.length} >>\nstream\n`, stream, '\nendstream'] : ['>>'];
    write(`${offsets.push(size)} 0 obj\n<< ${entries} `, ...body, '\nendobj\n');
  };
  const idOf = (page) => 4 + 3 * page;

  write('%PDF-1.4\n');
  add('/Type /Catalog /Pages 2 0 R');
  const kids = Array.from({ length: pages }, (_, page) => `${idOf(page)} 0 R`);
  add(`/Type /Pages /Count ${pages} /MediaBox [0 0 ${WIDTH} ${HEIGHT}] /Kids [${kids.join(' ')}]`);
  add('/Type /Font /Subtype /Type1 /BaseFont /Times-Roman');
  for (let page = 0; page < pages; page++) {
    const resources = `/Font << /F 3 0 R >> /XObject << /Scan ${idOf(page) + 2} 0 R >>`;
    add(`/Type /Page /Parent 2 0 R /Contents ${idOf(page) + 1} 0 R /Resources << ${resources} >>`);
    add(
      '',
      `q ${WIDTH} 0 0 ${HEIGHT} 0 0 cm /Scan Do Q BT /F 20 Tf 60 450 Td (Scanned sheet ${page + 1} has two lines,) Tj 0 -26 Td (which stand in its middle.) Tj ET`,
    );
    add(
      `/Subtype /Image /Width ${WIDTH} /Height ${HEIGHT} /ColorSpace /DeviceGray /BitsPerComponent 8`,
      picture,
    );
  }
  const table = offsets.map((offset) => `${String(offset).padStart(10, '0')} 00000 n \n`).join('');
  const count = offsets.length + 1;
  write(
    `xref\n0 ${count}\n0000000000 65535 f \n${table}trailer\n<< /Size ${count} /Root 1 0 R >>\nstartxref\n${size}\n%%EOF\n`,
  );
}
