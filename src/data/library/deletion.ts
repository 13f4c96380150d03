import { forgetPlaces } from '../reading/positions';
import type { EntityName } from '../schema';
import type { Writer } from '../writer';

/** Its sessions and readings stay, for Stats. */
export async function deleteBook(writer: Writer, id: string): Promise<void> {
  if (!(await writer.get('book', id))) return;
  const removedWith = (await forgetPlaces(writer, id)).map((position) => `position:${position}`);
  for (const entity of ['highlight', 'bookmark', 'shelfBook'] as const) {
    const rows = await writer.db
      .selectFrom(entity)
      .select('id')
      .where('bookId', '=', id)
      .where('deleted', '=', 0)
      .execute();
    for (const row of rows) await writer.remove(entity, row.id);
    removedWith.push(...rows.map((row) => `${entity}:${row.id}`));
  }
  const known = await writer.db.selectFrom('highlight').select('id').where('bookId', '=', id).execute();
  await writer.update('book', id, { deletedWith: known.map((row) => row.id), removedWith });
  await writer.remove('book', id);
}

/** Brings a book back with the places, highlights, bookmarks and shelves that its deletion removed. */
export async function reviveBook(writer: Writer, id: string): Promise<void> {
  await writer.revive('book', id);
  for (const key of (await writer.get('book', id))?.removedWith ?? []) {
    const [, entity, recordId] = /^(position|highlight|bookmark|shelfBook):(.+)$/.exec(key) ?? [];
    if (recordId) await writer.revive(entity as EntityName, recordId);
  }
  await writer.update('book', id, { removedWith: [] });
}
