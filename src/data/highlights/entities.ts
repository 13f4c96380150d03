import * as v from 'valibot';
import { AnchorSchema } from '@/domain/anchor';
import { MAX_LABEL_NAME_CHARS } from '@/domain/limits';
import type { Entity } from '../entity';

declare module '../schema' {
  interface LocalTables {
    highlightSearch: { rowid: number; folded: string };
    highlightQueue: { highlight: number };
  }
}

export const highlightEntities = {
  highlight: {
    fields: {
      bookId: v.string(),
      ...AnchorSchema.entries,
      labelId: v.string(),
      note: v.string(),
      /** The stamps of the notes that this one replaced, so that sync can tell an edit from a conflict. */
      noteReplaces: v.array(v.string()),
      /** For a word that was kept from a dictionary, and otherwise empty. */
      meaning: v.optional(v.string(), ''),
      createdAt: v.number(),
    },
  },
  /** The six labels have fixed ids, and a record only once they are named. */
  label: { fields: { name: v.pipe(v.string(), v.maxLength(MAX_LABEL_NAME_CHARS)) } },
} satisfies Record<string, Entity>;
