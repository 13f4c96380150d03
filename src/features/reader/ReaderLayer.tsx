import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBook, getCurrentBook, hasFile } from '@/data/library/books';
import { getPosition } from '@/data/reading/positions';
import { pageColours, type Theme } from '@/domain/appearance';
import { bookPath } from '@/domain/book-files';
import { useTranslation } from '@/i18n';
import { files } from '@/platform/files';
import { bookSurface, SurfaceView } from '@/platform/surface';
import { ThemeScope, type Scheme } from '@/ui';
import { HIDDEN } from '@/ui/web-input';
import { useAppearance } from '../appearance';
import { usePreview } from '../importing';
import { useLive, useStore } from '../live';
import { Reader } from './Reader';
import { openInSurface, targetOf } from './reading';
import { useRequest } from './request';
import { Trouble } from './Trouble';
import { usePresentation } from './use-presentation';

const SCHEMES: Record<Theme, Scheme> = { paper: 'light', sepia: 'sepia', night: 'dark' };
const STANDBY_DELAY_MS = 400;

export function ReaderLayer(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { request } = useRequest();
  const current = useLive(getCurrentBook);
  const bookId = request?.bookId ?? current?.id ?? null;
  const book = useLive(getBook, bookId ?? '');
  const control = useAppearance(bookId);
  const presentation = usePresentation(control?.appearance);
  /** The book that waits in the surface at its place, and so can be shown the moment that it is asked for. */
  const [standing, setStanding] = useState<string | null>(null);
  const { preview } = usePreview();
  const idle = request === null && preview === null;
  const hidden = request === null && preview !== 'shown';
  if (preview && standing) setStanding(null);

  useEffect(() => {
    if (!idle || !presentation || book === undefined) return;
    let wanted = true;
    async function standBy(): Promise<void> {
      if (!presentation) return;
      await bookSurface.call('prepare', presentation);
      const url = book?.edition?.format === 'epub' ? await files.url(bookPath(book.edition)) : null;
      const position = book && (await getPosition(store.db, book.id));
      if (!wanted) return;
      setStanding(null);
      if (!book || !hasFile(book) || !url) return void (await bookSurface.call('close', null));
      const opened = await openInSurface(
        { store, surface: bookSurface },
        book,
        { url, presentation },
        targetOf(position?.editionId === book.editionId ? position : undefined),
      );
      if (wanted && 'place' in opened) setStanding(book.id);
    }
    const timer = setTimeout(() => standBy().catch(console.warn), book ? STANDBY_DELAY_MS : 0);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [idle, book, presentation, store]);

  const theme = control?.appearance.theme ?? 'paper';
  const paper = { backgroundColor: pageColours(theme).background };
  const ready = request && book && hasFile(book) && control && presentation;
  return (
    <View aria-hidden={hidden} role="main" style={[StyleSheet.absoluteFill, paper, hidden && styles.away]}>
      <SurfaceView surface={bookSurface} label={t('reader.surface')} />
      <ThemeScope scheme={SCHEMES[theme]}>
        {ready && (
          <Reader
            key={book.edition.id}
            book={book}
            look={request.look}
            control={control}
            presentation={presentation}
            standing={preview === 'shown' || (standing === book.id && !request.look)}
          />
        )}
        {request && !ready && !preview && (
          <View style={[StyleSheet.absoluteFill, paper]}>
            {book === null && <Trouble message={t('library.detail.gone')} />}
          </View>
        )}
      </ThemeScope>
    </View>
  );
}

// It keeps its size out of sight, so that pages can be laid out in it.
const styles = StyleSheet.create({ away: { opacity: 0, zIndex: -1, pointerEvents: 'none', ...HIDDEN } });
