import { useRef, useState, type ReactNode } from 'react';
import { getPageQuestion, recordPageReached, setPageQuestion, type PaperSitting } from '@/data/focus/paper';
import { getBook, type Book } from '@/data/library/books';
import { getPosition } from '@/data/reading/positions';
import type { Undo } from '@/data/undo';
import { useTranslation } from '@/i18n';
import { newId } from '@/platform/ids';
import { Button, Card, Sheet, SwitchRow, Text, TextField } from '@/ui';
import { celebrate } from '../finishing';
import { useLive, useSave } from '../live';

interface PageReachedSheetProps {
  book: Book;
  /** The Focus that it follows. */
  sitting?: PaperSitting;
  onClose(): void;
}

/** Asks how far the reader has got in a paper book, and records it. */
export function PageReachedSheet({ book, sitting, onClose }: PageReachedSheetProps): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const position = useLive(getPosition, book.id);
  const [typed, setTyped] = useState('');
  const [counts, setCounts] = useState(true);
  const [refused, setRefused] = useState(false);
  const saving = useRef(false);
  if (position === undefined) return null;

  const total = book.totalPages;
  const page = /^\s*\d+\s*$/.test(typed) ? Number(typed) : 0;
  const valid = page >= 1 && page <= total;
  const gained = valid ? Math.max(0, page - (position?.page ?? 0)) : 0;

  async function record(): Promise<void> {
    setRefused(!valid);
    if (!valid || saving.current) return;
    saving.current = true;
    const now = Date.now();
    const finish: { undo: Undo | null } = { undo: null };
    saving.current = await save(async (writer) => {
      const read = sitting ?? { id: newId(), bookId: book.id, start: now, end: now };
      finish.undo = await recordPageReached(writer, book, read, { page, pagesRead: counts ? gained : 0 });
      if (sitting) await setPageQuestion(writer, null);
    });
    if (!saving.current) return;
    onClose();
    if (finish.undo) celebrate({ bookId: book.id, undo: finish.undo });
  }

  return (
    <Sheet
      title={t('focus.paper.question')}
      onClose={onClose}
      footer={
        <>
          <Button kind="primary" label={t('common.save')} onPress={record} />
          {sitting && <Button kind="plain" label={t('focus.paper.later')} onPress={onClose} />}
        </>
      }
    >
      <Text tone="quiet">
        {[book.title, position && t('focus.paper.onPage', { page: position.page, total })]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <TextField
        label={t('focus.paper.field')}
        autoFocus
        inputMode="numeric"
        enterKeyHint="done"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={record}
        error={refused && !valid ? t('focus.paper.range', { total }) : null}
      />
      {gained > 0 && (
        <Card>
          <SwitchRow
            label={t('focus.paper.count', { pages: t('common.pages', { count: gained }) })}
            detail={t('focus.paper.countHelp')}
            on={counts}
            onChange={setCounts}
          />
        </Card>
      )}
    </Sheet>
  );
}

function QuestionFor({ sitting }: { sitting: PaperSitting }): ReactNode {
  const save = useSave();
  const book = useLive(getBook, sitting.bookId);
  const close = () => void save((writer) => setPageQuestion(writer, null));
  return book && <PageReachedSheet book={book} sitting={sitting} onClose={close} />;
}

/** Follows a paper Focus, wherever the reader is when it ends. */
export function PageQuestion(): ReactNode {
  const sitting = useLive(getPageQuestion);
  return sitting && <QuestionFor key={sitting.id} sitting={sitting} />;
}
