import * as v from 'valibot';
import { SliceSchema } from '../slices';

/** A stretch of reading in one book. It ends on leaving the book, or after five minutes away. */
export const SessionSchema = v.object({
  start: v.number(),
  end: v.number(),
  /** When the reader last moved forward. */
  lastTurnAt: v.optional(v.nullable(v.number()), null),
  pagesRead: v.number(),
  /** Which pages were counted on each day, since a page counts once a day. */
  pagesByDay: v.optional(v.record(v.string(), v.array(v.number())), {}),
  /** The pages that were really read, and the time on them. Only these set the reader's speed. */
  pacedPages: v.number(),
  pacedMs: v.number(),
  slices: v.array(SliceSchema),
});
export type Session = v.InferOutput<typeof SessionSchema>;

export const emptySession = (now: number): Session => ({
  start: now,
  end: now,
  lastTurnAt: null,
  pagesRead: 0,
  pagesByDay: {},
  pacedPages: 0,
  pacedMs: 0,
  slices: [],
});
