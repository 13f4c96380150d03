import type { ListedBook } from '@/data/library/lists';
import { kindOf } from '@/domain/book';
import { progress } from '@/domain/pace';
import { useFormat, useTranslation } from '@/i18n';

/** "New", "40%" or "Finished". */
export function useStateWords(book: ListedBook): string {
  const { t } = useTranslation();
  const format = useFormat();
  if (book.status === 'finished' || book.status === 'setAside') return t(`library.status.${book.status}`);
  if (kindOf(book) === 'none') return t('library.noFile');
  if (book.status === 'reading') return format.percent(progress(book.page ?? 1, book.mainEndPage));
  return t(kindOf(book) === 'paper' ? 'library.paper.name' : 'library.new');
}

/** "Discworld, book 3". Empty for a book in no series. */
export function useSeriesWords({
  series,
  seriesNumber,
}: Pick<ListedBook, 'series' | 'seriesNumber'>): string {
  const { t } = useTranslation();
  return series && seriesNumber !== null ? t('library.inSeries', { series, number: seriesNumber }) : series;
}
