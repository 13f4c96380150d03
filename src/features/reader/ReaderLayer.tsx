import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBook, getCurrentBook, hasFile } from '@/data/library/books';
import type { Store } from '@/data/store';
import { pageColours, type Theme } from '@/domain/appearance';
import { useTranslation } from '@/i18n';
import { bookSurface, SurfaceView } from '@/platform/surface';
import { ThemeScope, type Scheme } from '@/ui';
import { HIDDEN } from '@/ui/web-input';
import { BedLight, useAppearance, useNightAroundBook } from '../appearance';
import { celebrate } from '../finishing';
import { reportFailedAutosave, reportFailedSave, useLive, useStore } from '../live';
import { Reader } from './Reader';
import { useRequest } from './request';
import { SurfaceOwner } from './surface-owner';
import { Trouble } from './Trouble';
import { usePresentation } from './use-presentation';

const SCHEMES: Record<Theme, Scheme> = { paper: 'light', sepia: 'sepia', night: 'dark' };
const STANDBY_DELAY_MS = 400;

const createOwner = (store: Store): SurfaceOwner =>
  new SurfaceOwner({
    store,
    surface: bookSurface,
    onFinished: (bookId, undo) => celebrate({ bookId, undo }),
    onFailedSave: reportFailedAutosave,
  });

/** Holds the surface for as long as the app runs: in view while a book is read, and out of sight otherwise. */
export function ReaderLayer(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const [owner] = useState(() => createOwner(store));
  const { request } = useRequest();
  const current = useLive(getCurrentBook);
  const bookId = request?.bookId ?? current?.id ?? null;
  const book = useLive(getBook, bookId ?? '');
  const control = useAppearance(book?.id ?? bookId);
  const presentation = usePresentation(control?.appearance);
  const idle = request === null;
  const hidden = idle || request.covered;
  useNightAroundBook();

  useEffect(() => owner.listen(), [owner]);
  useEffect(() => {
    if (!idle || !presentation || book === undefined) return;
    // Without standby a book only opens more slowly, and it tells of its trouble then.
    const standBy = () => owner.standBy(book, presentation).catch(console.warn);
    const timer = setTimeout(standBy, book ? STANDBY_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [owner, idle, book, presentation]);

  const theme = control?.appearance.theme ?? 'paper';
  const paper = { backgroundColor: pageColours(theme).background };
  const ready = request && book && hasFile(book) && control;
  return (
    <View
      collapsable={false}
      aria-hidden={hidden}
      role="main"
      style={[StyleSheet.absoluteFill, paper, hidden && styles.away]}
    >
      <SurfaceView surface={bookSurface} label={t('reader.surface')} onFailure={reportFailedSave} />
      <ThemeScope scheme={SCHEMES[theme]}>
        {ready && (
          <Reader
            key={`${book.id} ${book.edition.id}`}
            owner={owner}
            book={book}
            request={request}
            control={control}
          />
        )}
        {request && !ready && (
          <View style={[StyleSheet.absoluteFill, paper]}>
            {book === null && <Trouble message={t('reader.trouble.gone')} />}
            {book && !hasFile(book) && <Trouble message={t('reader.trouble.noFile')} />}
          </View>
        )}
      </ThemeScope>
      {!hidden && <BedLight />}
    </View>
  );
}

// It keeps its size out of sight, so that pages can be laid out in it.
const styles = StyleSheet.create({ away: { opacity: 0, zIndex: -1, pointerEvents: 'none', ...HIDDEN } });
