import * as v from 'valibot';
import { AppearanceSchema, type Appearance } from '@/domain/appearance';
import { query } from '../query';
import type { Writer } from '../writer';

/** The text size and the text view stay on the device, so they are not among these. */
export type SyncedAppearance = Partial<Omit<Appearance, 'size' | 'textView'>>;

/** Each field is a setting of its own, so that changes on two devices both hold. */
export const appearancePrefix = (bookId: string | null): string => `appearance:${bookId ?? 'default'}:`;

/** What was changed for one book, or with null, of the defaults. */
export const getAppearanceChanges = query(
  ['setting'],
  async (db, bookId: string | null): Promise<SyncedAppearance> => {
    const prefix = appearancePrefix(bookId);
    const rows = await db
      .selectFrom('setting')
      .select(['id', 'value'])
      .where('id', '>', prefix)
      .where('id', '<', `${prefix}~`)
      .where('deleted', '=', 0)
      .execute();
    const schemas: v.ObjectEntries = AppearanceSchema.entries;
    return Object.fromEntries(
      rows.flatMap(({ id, value }) => {
        const field = id.slice(prefix.length);
        const result = v.safeParse(
          v.pipe(v.string(), v.parseJson(), (schemas[field] ?? v.never()) as v.GenericSchema),
          value,
        );
        return result.success ? [[field, result.output]] : [];
      }),
    );
  },
);

export async function changeAppearance(
  writer: Writer,
  bookId: string | null,
  changes: SyncedAppearance,
): Promise<void> {
  for (const [field, value] of Object.entries(changes))
    await writer.put('setting', appearancePrefix(bookId) + field, { value: JSON.stringify(value) });
}

export async function resetAppearance(writer: Writer, bookId: string, fields: string[]): Promise<void> {
  for (const field of fields) await writer.remove('setting', appearancePrefix(bookId) + field);
}
