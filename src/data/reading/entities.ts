import * as v from 'valibot';
import type { Entity } from '../entity';

const place = { locator: v.string(), page: v.number(), chapter: v.string() };

export const readingEntities = {
  /** Its id is the book's. */
  position: { atomic: true, fields: { ...place, lastLines: v.string(), updatedAt: v.number() } },
  bookmark: { fields: { ...place, bookId: v.string(), text: v.string(), createdAt: v.number() } },
} satisfies Record<string, Entity>;
