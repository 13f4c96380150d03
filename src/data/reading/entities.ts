import * as v from 'valibot';
import { AnchorSchema } from '@/domain/anchor';
import { SpotSchema } from '@/domain/sitting/positions';
import type { Entity } from '../entity';

const unset = <Schema extends v.GenericSchema>(schema: Schema) => v.optional(v.nullable(schema), null);

export const readingEntities = {
  /**
   * One time through a book. Its id is `bookId:rank`, so that two devices which begin it unaware of each other make one
   * record. A book's status is that of its reading with the highest rank.
   */
  reading: {
    fields: {
      bookId: v.string(),
      rank: v.number(),
      /** Null for a book that was marked without being opened. */
      startedAt: v.nullable(v.number()),
      /** Null, with the end's time and local day, while the reading goes on. */
      outcome: unset(v.picklist(['finished', 'setAside'])),
      endedAt: unset(v.number()),
      endDay: unset(v.string()),
      /** From 1 to 5 stars. */
      rating: unset(v.number()),
      closingLine: v.optional(v.string(), ''),
    },
  },
  /** Its id is `bookId:deviceId`. */
  position: {
    atomic: true,
    fields: {
      ...SpotSchema.entries,
      bookId: v.string(),
      updatedAt: v.number(),
      seen: v.optional(v.array(v.string()), []),
    },
  },
  bookmark: { fields: { ...AnchorSchema.entries, bookId: v.string(), createdAt: v.number() } },
} satisfies Record<string, Entity>;
