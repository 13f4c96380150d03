import type { EntityName, Fields } from './schema';
import type { Writer } from './writer';

/** Takes back what one action did, and nothing else. */
export type Undo = (writer: Writer) => Promise<void>;

export const undoAll =
  (undos: (Undo | null)[]): Undo =>
  async (writer) => {
    for (const undo of undos) await undo?.(writer);
  };

/** Changes some fields of a record, and gives the way to set them back. */
export async function updateUndoably<Name extends EntityName>(
  writer: Writer,
  entity: Name,
  id: string,
  fields: Partial<Fields<Name>>,
): Promise<Undo> {
  const known: Record<string, unknown> = (await writer.get(entity, id)) ?? {};
  const changed = Object.entries(fields).filter(([field, value]) => known[field] !== value);
  const before = Object.fromEntries(changed.map(([field]) => [field, known[field]])) as Partial<Fields<Name>>;
  await writer.update(entity, id, fields);
  return (later) => later.update(entity, id, before);
}
