import type { TFunction } from 'i18next';
import type { ListedHighlight } from '@/data/highlights/search';
import { isPlacedIn } from '@/domain/anchor';

export const isPlaced = (highlight: ListedHighlight): boolean =>
  isPlacedIn(highlight, highlight.bookEditionId);

/** Its page as the book prints it. One from paper or a Kindle has only the number that came with it, if any. */
export function placeOf(highlight: ListedHighlight, t: TFunction): string {
  const { pageLabel, page, bookEditionId } = highlight;
  if (isPlaced(highlight)) return t('highlights.page', { page: pageLabel ?? page });
  if (bookEditionId) return t('highlights.unplaced');
  return pageLabel ? t('highlights.page', { page: pageLabel }) : '';
}
