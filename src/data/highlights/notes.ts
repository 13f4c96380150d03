import { notesSeen } from '@/domain/merge';
import type { Writer } from '../writer';

/**
 * The one way to change a highlight's note. `base` is the note that the typing started from: if another device has
 * changed it since, that text is kept below the new one. Returns the base for the next change.
 */
export async function setNote(writer: Writer, id: string, typed: string, base: string): Promise<string> {
  const known = await writer.stamped('highlight', id);
  if (!known?.stamps.note) return base;
  const stored = known.fields.note as string;
  const foreign =
    stored === base ? '' : stored.startsWith(`${base}\n\n`) ? stored.slice(base.length + 2) : stored;
  const note = foreign && !typed.includes(foreign) ? `${typed}\n\n${foreign}` : typed;
  if (note !== stored)
    await writer.update('highlight', id, {
      note,
      noteReplaces: notesSeen(known),
    });
  return typed;
}
