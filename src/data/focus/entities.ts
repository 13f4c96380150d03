import * as v from 'valibot';
import { SliceSchema } from '@/domain/slices';
import type { Entity } from '../entity';

export const focusEntities = {
  /** A Focus that has ended. Its slices hold its wall time and no pages. */
  focusSession: {
    atomic: true,
    fields: {
      bookId: v.nullable(v.string()),
      start: v.number(),
      end: v.number(),
      /** Null when it was open-ended. */
      plannedMinutes: v.nullable(v.number()),
      slices: v.array(SliceSchema),
    },
  },
} satisfies Record<string, Entity>;
