/** The numbers that are printed on a book's pages, in order. Null in a book that has none of its own. */
export type PageLabels = readonly string[] | null;

export const labelOf = (labels: PageLabels, page: number): string => labels?.[page - 1] || String(page);

const isNumber = (text: string): boolean => /^\d+$/.test(text);

/** What the footer counts up to. An index that is numbered anew, or by letters, says nothing of a book's length. */
export function lastLabel(labels: PageLabels, totalPages: number): string {
  const last = labelOf(labels, totalPages);
  const isHighest = () => !labels?.some((label) => isNumber(label) && Number(label) > Number(last));
  return isNumber(last) && isHighest() ? last : String(totalPages);
}

/** The page that a reader means: the one with that number printed on it, or else the one at that count. */
export function pageNamed(labels: PageLabels, typed: string, totalPages: number): number | null {
  const name = typed.trim().toLowerCase();
  const printed = name ? (labels?.findIndex((label) => label.toLowerCase() === name) ?? -1) : -1;
  if (printed >= 0) return printed + 1;
  return isNumber(name) && Number(name) >= 1 && Number(name) <= totalPages ? Number(name) : null;
}
