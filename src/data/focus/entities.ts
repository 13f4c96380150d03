import * as v from 'valibot';
import { AttentionSchema } from '@/domain/attention';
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
      /** Null if a version that did not record it made the Focus. */
      attention: v.optional(v.nullable(AttentionSchema), null),
    },
  },
  /** Something that the reader jotted down during a Focus. Clearing it deletes it. */
  thought: { fields: { text: v.string(), createdAt: v.number() } },
} satisfies Record<string, Entity>;
