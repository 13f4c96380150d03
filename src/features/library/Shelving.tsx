import Archive from 'lucide-react-native/icons/archive';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { setWanted, type Book } from '@/data/library/books';
import { getShelves, getShelvesHolding, setShelved } from '@/data/library/shelves';
import { endReading, resumeReading } from '@/data/reading/readings';
import { useTranslation } from '@/i18n';
import { CheckRow, Row, Section } from '@/ui';
import { celebrate } from '../finishing';
import { useLive, useSave } from '../live';
import { ShelfNameSheet } from './ShelfNameSheet';
import { useUndoableTick } from './use-undoable-tick';

interface ShelvingProps {
  books: Pick<Book, 'id' | 'status' | 'wanted'>[];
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
  const tickWanted = useUndoableTick('wanted', ids, setWanted);
  const tickFinished = useUndoableTick('finished', ids, (writer, id, finished) =>
    finished ? endReading(writer, id, 'finished', Date.now()) : resumeReading(writer, id, 'finished'),
  );
  const tickSetAside = useUndoableTick('setAside', ids, (writer, id, setAside) =>
    setAside ? endReading(writer, id, 'setAside', Date.now()) : resumeReading(writer, id, 'setAside'),
  );
  const unfinished = books.filter(({ status }) => status !== 'finished');

  async function setFinished(finished: boolean): Promise<void> {
    const undo = await tickFinished(finished);
    const [bookId] = ids;
    if (!undo || !finished || !bookId || ids.length > 1) return;
    onFinish?.();
    celebrate({ bookId, undo });
  }

  return (
    <Section title={title}>
      <CheckRow
        glyph={BookHeart}
        label={t('library.lists.want')}
        on={books.every(({ wanted }) => wanted)}
        onChange={tickWanted}
      />
      <CheckRow
        glyph={BookCheck}
        label={t('library.lists.finished')}
        on={unfinished.length === 0}
        onChange={setFinished}
      />
      {unfinished.length > 0 && (
        <CheckRow
          glyph={Archive}
          label={t('library.setAside')}
          on={unfinished.every(({ status }) => status === 'setAside')}
          onChange={tickSetAside}
        />
      )}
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
