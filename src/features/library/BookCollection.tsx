import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { arrangeBooks, type ArrangedBook, type Arrangement } from '@/data/library/browse';
import { firstAuthor, givenNameFirst } from '@/domain/book-names';
import { useTranslation } from '@/i18n';
import { EmptyState, Grid } from '@/ui';
import { usePaged } from '../use-paged';
import { BookLine } from './BookLine';
import { BookTile } from './BookTile';

interface BookCollectionProps {
  arrangement: Arrangement;
  /** Lines in place of covers. */
  asList: boolean;
  header?: ReactElement;
  onMenu(bookId: string): void;
  /** While books are being selected. */
  selection?: { ids: ReadonlySet<string>; toggle(bookId: string): void };
}

export function BookCollection({
  arrangement,
  asList,
  header,
  onMenu,
  selection,
}: BookCollectionProps): ReactNode {
  const { t } = useTranslation();
  const { items, more } = usePaged(arrangeBooks, arrangement);
  const { list, words, status, grouping } = arrangement;

  function headingOf(book: ArrangedBook, before: ArrangedBook | undefined): string | null {
    if (book.groupKey === '' || book.groupKey === before?.groupKey) return null;
    if (grouping === 'series') return book.series || t('library.group.noSeries');
    return givenNameFirst(firstAuthor(book.author)) || t('library.group.noAuthor');
  }

  return (
    <Grid
      items={items ?? []}
      keyOf={(book) => book.id}
      oneColumn={asList}
      headingOf={headingOf}
      render={(book, width) => {
        const props = { book, onMenu, selected: selection?.ids.has(book.id), onToggle: selection?.toggle };
        return asList ? (
          <BookLine {...props} />
        ) : (
          <BookTile {...props} width={width} numbered={grouping === 'series'} />
        );
      }}
      header={header}
      onEndReached={more}
      empty={
        items &&
        (words.trim() || status ? (
          <EmptyState
            glyph={SearchX}
            title={t('library.noMatch.title')}
            message={t(status ? 'library.noMatch.filtered' : 'library.noMatch.body')}
          />
        ) : (
          <EmptyState
            glyph={BookOpen}
            title={t('library.nothingHere')}
            message={t(`library.hints.${list}`)}
          />
        ))
      }
    />
  );
}
