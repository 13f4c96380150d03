import type { Writer } from '../writer';

/** The one way to change a highlight's note. */
export async function setNote(writer: Writer, id: string, note: string): Promise<void> {
  const known = await writer.stamped('highlight', id);
  if (!known?.stamps.note || known.fields.note === note) return;
  const noteReplaces = [...(known.fields.noteReplaces as string[]), known.stamps.note];
  await writer.update('highlight', id, { note, noteReplaces });
}
