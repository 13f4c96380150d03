import Download from 'lucide-react-native/icons/download';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { findHighlights } from '@/data/highlights/search';
import type { Book } from '@/data/library/books';
import { MAX_PAPER_PAGES } from '@/domain/book';
import { useTranslation } from '@/i18n';
import { Button, Section, Text } from '@/ui';
import { useLiveSteady } from '../live';
import { HighlightItem } from './HighlightItem';
import { HighlightSheet } from './HighlightSheet';
import { useLabelName } from './labels';
import { TypedQuoteSheet } from './TypedQuoteSheet';
import { useExport } from './use-export';

const FIRST_FEW = 4;

export function BookHighlights({ book }: { book: Book }): ReactNode {
  const bookId = book.id;
  const { t } = useTranslation();
  const nameOf = useLabelName();
  const exportBook = useExport();
  const [limit, setLimit] = useState(FIRST_FEW);
  const [editing, setEditing] = useState<string | null>(null);
  const [typing, setTyping] = useState(false);
  const found = useLiveSteady(findHighlights, { bookId }, limit + 1) ?? [];

  return (
    <Section padded title={t('shell.highlights')}>
      <View>
        {found.length === 0 && (
          <Text tone="quiet">{t(book.edition ? 'highlights.empty.body' : 'highlights.typed.hint')}</Text>
        )}
        {found.slice(0, limit).map((highlight) => (
          <HighlightItem
            key={highlight.id}
            highlight={highlight}
            label={nameOf(highlight.labelId)}
            onEdit={setEditing}
          />
        ))}
        {found.length > limit && (
          <Button kind="plain" label={t('common.more')} onPress={() => setLimit(limit * FIRST_FEW)} />
        )}
      </View>
      {!book.edition && (
        <Button glyph={PenLine} label={t('highlights.typed.title')} onPress={() => setTyping(true)} />
      )}
      {found.length > 0 && (
        <Button glyph={Download} label={t('highlights.export')} onPress={() => exportBook({ bookId })} />
      )}
      {editing && <HighlightSheet id={editing} onClose={() => setEditing(null)} />}
      {typing && (
        <TypedQuoteSheet
          bookId={bookId}
          lastPage={book.paperPages ?? MAX_PAPER_PAGES}
          onClose={() => setTyping(false)}
        />
      )}
    </Section>
  );
}
