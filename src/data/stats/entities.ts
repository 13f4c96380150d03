import * as v from 'valibot';
import { BookFormatSchema } from '@/domain/book';
import { SliceSchema } from '@/domain/slices';
import type { Entity } from '../entity';

declare module '../schema' {
  interface LocalTables {
    /** The sum of all sessions' slices, kept by triggers. */
    hourTotal: { day: string; hour: number; pages: number; readingMs: number; focusMs: number };
  }
}

export const statsEntities = {
  /** A reading session. It outlives its book. */
  session: {
    atomic: true,
    fields: {
      bookId: v.string(),
      format: BookFormatSchema,
      start: v.number(),
      end: v.number(),
      pagesRead: v.number(),
      pacedPages: v.number(),
      pacedMs: v.number(),
      slices: v.array(SliceSchema),
    },
  },
} satisfies Record<string, Entity>;
