import Highlighter from 'lucide-react-native/icons/highlighter';
import type { ReactNode } from 'react';
import { findHighlights } from '@/data/highlights/search';
import { useTranslation } from '@/i18n';
import { EmptyState, GUTTER } from '@/ui';
import { usePaged } from '../use-paged';
import { Results } from './Results';

/** One book's highlights, for a sheet that does not scroll by itself. */
export function HighlightList({
  bookId,
  onOpen,
}: {
  bookId: string;
  onOpen(locator: string): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Results
      {...usePaged(findHighlights, { bookId })}
      onOpen={onOpen}
      style={{ paddingHorizontal: GUTTER }}
      empty={
        <EmptyState
          glyph={Highlighter}
          title={t('highlights.empty.title')}
          message={t('highlights.empty.body')}
        />
      }
    />
  );
}
