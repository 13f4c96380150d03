import Download from 'lucide-react-native/icons/download';
import FileInput from 'lucide-react-native/icons/file-input';
import Highlighter from 'lucide-react-native/icons/highlighter';
import SearchX from 'lucide-react-native/icons/search-x';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactNode } from 'react';
import { findHighlights, type HighlightFilter } from '@/data/highlights/search';
import { getBook } from '@/data/library/books';
import { LABEL_IDS } from '@/domain/labels';
import { useTranslation } from '@/i18n';
import { Button, EmptyState, IconButton, Screen, useContentStyle } from '@/ui';
import { useLive, useStore } from '../live';
import { navigation } from '../routes';
import { usePaged } from '../use-paged';
import { DailyHighlight } from './DailyHighlight';
import { Filters } from './Filters';
import { ImportReport } from './kindle/ImportReport';
import { pickClippings, useClippingsImport } from './kindle/import-clippings';
import { useLabelName } from './labels';
import { Results } from './Results';
import { useExport } from './use-export';

/** The list waits while an import runs, so that it does not jump with each book. */
export function HighlightsScreen(): ReactNode {
  const { t } = useTranslation();
  if (!useClippingsImport(({ share }) => share !== null)) return <AllHighlights />;
  return (
    <Screen tab title={t('shell.highlights')}>
      <ImportReport />
    </Screen>
  );
}

function AllHighlights(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const content = useContentStyle();
  const nameOf = useLabelName();
  const exportHighlights = useExport();
  const [chosen, setChosen] = useState<HighlightFilter>({});
  const book = useLive(getBook, chosen.bookId ?? '');
  // A book that has been deleted filters nothing.
  if (chosen.bookId && book === null) setChosen({ ...chosen, bookId: null });
  const filter = { ...chosen, labelNames: Object.fromEntries(LABEL_IDS.map((id) => [id, nameOf(id)])) };
  const { items, more } = usePaged(findHighlights, filter);
  const filtered = Object.values(chosen).some(Boolean);
  const none = !filtered && items?.length === 0;
  const importing = {
    glyph: FileInput,
    label: t('highlights.kindle.import'),
    onPress: () => pickClippings(store),
  };

  return (
    <Screen
      tab
      title={t('shell.highlights')}
      scrolls={false}
      actions={
        <>
          <IconButton
            glyph={Tags}
            label={t('highlights.labels.title')}
            onPress={() => navigation.navigate('Labels')}
          />
          {items && !none && <IconButton {...importing} />}
          <IconButton
            glyph={Download}
            label={t('highlights.export')}
            disabled={!items?.length}
            onPress={() => exportHighlights(filter)}
          />
        </>
      }
    >
      <Filters
        filter={chosen}
        bookTitle={book?.title}
        onChange={(changes) => setChosen({ ...chosen, ...changes })}
      />
      <Results
        byBook
        items={items}
        more={more}
        style={content}
        header={
          <>
            <ImportReport />
            {!filtered && <DailyHighlight />}
          </>
        }
        empty={
          none ? (
            <EmptyState
              glyph={Highlighter}
              title={t('highlights.empty.title')}
              message={`${t('highlights.empty.body')} ${t('highlights.kindle.hint')}`}
            >
              <Button {...importing} />
            </EmptyState>
          ) : (
            <EmptyState
              glyph={SearchX}
              title={t('highlights.noMatch.title')}
              message={t('highlights.noMatch.body')}
            />
          )
        }
      />
    </Screen>
  );
}
