import { minutesFor } from '../pace';
import { pagesOf, type CatalogEntry } from './entry';

/** What a book is, as the catalogue's builder reads it from Project Gutenberg's bookshelves and subjects. */
export const GENRES = [
  'mystery',
  'ghost',
  'adventure',
  'philosophy',
  'poetry',
  'easy',
  'novel',
  'stories',
  'love',
  'scifi',
  'humour',
  'children',
  'myths',
  'plays',
  'essays',
  'lives',
  'travel',
  'history',
] as const;
export type Genre = (typeof GENRES)[number];

/** From and up to so many minutes of reading. */
export const LENGTHS = {
  sitting: [0, 60],
  week: [60, 180],
  longer: [180, 600],
  longest: [600, Infinity],
} as const;
export type Length = keyof typeof LENGTHS;

export const SHELVES = ['sitting', 'week', ...GENRES] as const;
export type Shelf = (typeof SHELVES)[number];

export type Filter = (entry: CatalogEntry) => boolean;

/** As exact as an estimate should look: to 5 minutes, then to half an hour, and from 5 hours to the hour. */
export function roundedMinutes(minutes: number): number {
  const step = minutes <= 60 ? 5 : minutes < 300 ? 30 : 60;
  return Math.max(step, Math.round(minutes / step) * step);
}

/** `pageMs` is the reader's own time for a page. */
export function ofLength(length: Length, pageMs: number): Filter {
  const [from, to] = LENGTHS[length];
  return (entry) => {
    const minutes = minutesFor(pagesOf(entry) ?? 0, pageMs);
    return minutes > from && minutes <= to;
  };
}

export function onShelf(shelf: Shelf, pageMs: number): Filter {
  if (shelf !== 'sitting' && shelf !== 'week') return ({ genres }) => genres?.includes(shelf) ?? false;
  const fits = ofLength(shelf, pageMs);
  // Manuals, guides and word lists are short without being good reads. They have no genre, or count as history.
  return (entry) =>
    (entry.genres?.some((genre) => genre !== 'history') ?? true) && !entry.minor && fits(entry);
}
