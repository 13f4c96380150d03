import type { Stamp } from '@/domain/stamp';
import { endFocus, getFocusState } from '../focus/state';
import { forgetPlaces, getPositions } from '../reading/positions';
import type { EntityName, Fields } from '../schema';
import type { Writer } from '../writer';

/**
 * A Focus in the book ends. Its sessions and readings stay, for Stats. The book's `deleted` is stamped first and its `removedWith` last, so the
 * two enclose the stamps of all that went with it.
 */
export async function deleteBook(writer: Writer, id: string): Promise<void> {
  if (!(await writer.get('book', id))) return;
  const focus = await getFocusState(writer.db);
  if (focus.status === 'running' && focus.bookId === id) await endFocus(writer, Date.now());
  await writer.remove('book', id);
  const removedWith = (await forgetPlaces(writer, id)).map((position) => `position:${position}`);
  for (const entity of ['highlight', 'bookmark', 'shelfBook'] as const) {
    const rows = await writer.db
      .selectFrom(entity)
      .select('id')
      .where('bookId', '=', id)
      .where('deleted', '=', 0)
      .execute();
    await writer.preload(
      entity,
      rows.map((row) => row.id),
    );
    for (const row of rows) await writer.remove(entity, row.id);
    removedWith.push(...rows.map((row) => `${entity}:${row.id}`));
  }
  const known = await writer.db.selectFrom('highlight').select('id').where('bookId', '=', id).execute();
  await writer.updateTogether('book', id, { deletedWith: known.map((row) => row.id), removedWith });
}

/** Undoes the deletion of a book's records, given as `entity:id`, unless one was deleted again after `upTo`. */
export async function reviveRemoved(
  writer: Writer,
  bookId: string,
  keys: string[],
  upTo?: Stamp,
): Promise<void> {
  // Reviving a position makes it the latest, so the old ones must not overtake one that was read to since.
  const hasPlace = (await getPositions(writer.db, bookId)).length > 0;
  for (const key of keys) {
    const [, name, id] = /^(position|highlight|bookmark|shelfBook):(.+)$/.exec(key) ?? [];
    if (!id || (name === 'position' && hasPlace)) continue;
    const stamp = (await writer.stamped(name as EntityName, id))?.stamps.deleted ?? '';
    if (upTo === undefined || stamp <= upTo) await writer.revive(name as EntityName, id);
  }
}

/** Brings a book back with the places, highlights, bookmarks and shelves that its deletion removed. */
export async function reviveBook(writer: Writer, id: string): Promise<void> {
  const removedWith = (await writer.stamped('book', id))?.fields.removedWith as string[] | undefined;
  // One stamp on both is how other devices tell this from a new import of the same file.
  await writer.updateTogether('book', id, { deleted: false, removedWith: [] } as Partial<Fields<'book'>>);
  await reviveRemoved(writer, id, removedWith ?? []);
}
