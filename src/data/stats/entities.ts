import * as v from 'valibot';
import { LAYOUTS } from '@/domain/pages';
import { SessionSchema } from '@/domain/sitting/session';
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
      layout: v.picklist(LAYOUTS),
      deviceId: v.string(),
      ...SessionSchema.entries,
    },
  },
} satisfies Record<string, Entity>;
