import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getBook } from '@/data/library/books';
import { getFinishedBooks, type FinishedBook } from '@/data/stats/totals';
import { coverPath } from '@/domain/book-files';
import type { Card, CardCover, CardDesign } from '@/domain/card';
import { periodOf } from '@/domain/period';
import { useTranslation } from '@/i18n';
import { files } from '@/platform/files';
import { coverColorOf, useFileUrl } from '@/ui';
import { useLive } from '../live';
import type { Draft } from './draft';

/** Between no two days, so that a quote's card reads no books. */
const NO_PERIOD = { first: '', last: '' };

async function coverOf(book: FinishedBook): Promise<CardCover> {
  const url = book.coverId && !book.deleted ? await files.url(coverPath(book.coverId)) : null;
  return { title: book.title, url, color: coverColorOf({ ...book, coverColor: null }) };
}

/** What the surface draws for a draft: a quote with its book, or a year's covers in the order they were finished. */
export function useCard({ text, bookId, year }: Draft, design: CardDesign): Card {
  const { t } = useTranslation();
  const book = useLive(getBook, bookId);
  const coverUrl = useFileUrl(book?.coverId ? coverPath(book.coverId) : null);
  const finished = useLive(getFinishedBooks, year ? periodOf('year', `${year}-01-01`, 0) : NO_PERIOD);
  const covers = useQuery({
    queryKey: ['card covers', finished],
    queryFn: () => Promise.all([...(finished ?? [])].reverse().map(coverOf)),
    networkMode: 'always',
    gcTime: 0,
    throwOnError: true,
  }).data;

  return useMemo(() => {
    if (!year)
      return { design, text, title: book?.title ?? '', author: book?.author ?? '', coverUrl, covers: null };
    const title = t('common.books', { count: covers?.length ?? 0 });
    return { design, text, title, author: '', coverUrl: covers?.at(-1)?.url ?? null, covers: covers ?? [] };
  }, [design, text, year, book, coverUrl, covers, t]);
}
