import BookCheck from 'lucide-react-native/icons/book-check';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import type { Book } from '@/data/library/books';
import { getShelves, getShelvesHolding, setShelved } from '@/data/library/shelves';
import { finishBook, setWanted, undoFinish } from '@/data/library/status';
import type { Writer } from '@/data/writer';
import { useTranslation } from '@/i18n';
import { CheckRow, Row, Section } from '@/ui';
import { celebrate } from '../finishing';
import { useLive, useSave } from '../live';
import { ShelfNameSheet } from './ShelfNameSheet';

interface ShelvingProps {
  books: Pick<Book, 'id' | 'status'>[];
  title?: string;
  /** A celebration is about to open. */
  onFinish?(): void;
}

/** The lists and shelves that some books are on. */
export function Shelving({ books, title, onFinish }: ShelvingProps): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const ids = books.map(({ id }) => id);
  const shelves = useLive(getShelves);
  const holding = useLive(getShelvesHolding, ids);
  const [naming, setNaming] = useState(false);
  const all = (status: Book['status']) => books.every((book) => book.status === status);
  const each = (change: (writer: Writer, id: string) => Promise<void>) =>
    save(async (writer) => {
      for (const id of ids) await change(writer, id);
    });

  async function setFinished(finished: boolean): Promise<void> {
    const saved = await each((writer, id) =>
      finished ? finishBook(writer, id, Date.now()) : undoFinish(writer, id),
    );
    if (!saved || !finished || ids.length !== 1) return;
    onFinish?.();
    celebrate(ids[0] ?? null);
  }

  return (
    <Section title={title}>
      <CheckRow
        glyph={BookHeart}
        label={t('library.lists.want')}
        on={all('want')}
        onChange={(on) => each((writer, id) => setWanted(writer, id, on))}
      />
      <CheckRow
        glyph={BookCheck}
        label={t('library.lists.finished')}
        on={all('finished')}
        onChange={setFinished}
      />
      {shelves?.map(({ id, name }) => (
        <CheckRow
          key={id}
          glyph={Library}
          label={name}
          on={holding?.includes(id) ?? false}
          onChange={(on) => save((writer) => setShelved(writer, id, ids, on))}
        />
      ))}
      <Row glyph={Plus} tone="accent" label={t('library.shelves.create')} onPress={() => setNaming(true)} />
      {naming && <ShelfNameSheet bookIds={ids} onClose={() => setNaming(false)} />}
    </Section>
  );
}
