import { basename } from 'node:path';

/** Has a driven surface convert a path or `{ name, bytes }`. Gives the EPUB as `{ name, bytes }`, or the refusal. */
export async function convert(surface, file) {
  const made = await surface.call('convert', { url: surface.host.offer(file).url });
  if (made.refusal) return made;
  const bytes = Buffer.from(await surface.call('readConverted', { start: 0, end: made.bytes }), 'base64');
  return { name: `${file.name ?? basename(file)}.epub`, bytes, sourceId: made.sourceId };
}
