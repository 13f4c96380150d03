import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { authorsOf, isUnnamed, plainName, type Author, type CatalogEntry } from '@/domain/catalog/entry';
import type { CatalogIndex } from '@/domain/catalog/search';
import { languageName } from '@/domain/languages';
import { useTranslation } from '@/i18n';
import { BookCover, EmptyState, Screen, space, Text, usePalette } from '@/ui';
import type { ScreenProps } from '../feature';
import { ClassicRow } from './ClassicRow';
import { DownloadActions } from './DownloadActions';
import { OtherEditions } from './OtherEditions';
import { pushScreen } from './open';
import { lastResults, useCatalog, useDetails } from './use-catalog';
import { useReadingTime } from './use-reading-time';

/** The authors with their years, such as "1775–1817". */
function useByline(): (authors: Author[]) => string {
  const { t } = useTranslation();
  const year = (value?: number) =>
    !value ? '?' : value < 0 ? t('classics.yearBC', { year: -value }) : value;
  return (authors) =>
    authors
      .map(({ name, born, died }) => plainName(name) + (born || died ? ` (${year(born)}–${year(died)})` : ''))
      .join(', ');
}

function About({ entry }: { entry: CatalogEntry }): ReactNode {
  const { t } = useTranslation();
  const details = useDetails(entry.id);
  const subjects = entry.subjects ?? details?.subjects ?? [];
  return (
    <>
      {details?.summary ? (
        <View style={{ gap: space.s }} testID="classic-summary">
          <Text variant="heading" level={2}>
            {t('classics.summary')}
          </Text>
          <Text variant="small" tone="quiet">
            {t('classics.automatic')}
          </Text>
          {details.summary.split('\n').map((paragraph) => (
            <Text key={paragraph} variant="quote">
              {paragraph}
            </Text>
          ))}
        </View>
      ) : null}
      {subjects.length > 0 && (
        <View style={{ gap: space.s }}>
          <Text variant="heading" level={2}>
            {t('classics.subjects')}
          </Text>
          <Text tone="quiet">{subjects.join(' · ')}</Text>
        </View>
      )}
    </>
  );
}

function MoreByAuthor({ entry, index }: { entry: CatalogEntry; index: CatalogIndex }): ReactNode {
  const { t } = useTranslation();
  const [author] = entry.authors;
  if (!author || isUnnamed(author)) return null;
  const editions = index.editionsOf(entry);
  const works = index.worksBy(author).filter((work) => !editions.includes(work));
  const inLanguage = (work: CatalogEntry) => work.languages[0] === entry.languages[0];
  const name = plainName(author.name);
  return (
    works.length > 0 && (
      <ClassicRow
        title={t('classics.moreBy', { name })}
        index={index}
        entries={[...works.filter(inLanguage), ...works.filter((work) => !inLanguage(work))]}
        onSeeAll={() => pushScreen('Classics', { query: name })}
      />
    )
  );
}

function Preview({ entry, index }: { entry: CatalogEntry; index: CatalogIndex | undefined }): ReactNode {
  const { t } = useTranslation();
  const time = useReadingTime()(entry);
  const byline = useByline()(entry.authors);
  const facts = [
    ...(entry.pages ? [t('common.pages', { count: entry.pages })] : []),
    ...entry.languages.map(languageName),
  ];
  return (
    <>
      <View style={{ alignItems: 'center', gap: space.xs }}>
        <BookCover book={{ title: entry.title, author: authorsOf(entry) }} width={150} />
        <Text variant="title" level={2} centred style={{ marginTop: space.l }}>
          {entry.title}
        </Text>
        <Text tone="quiet" centred>
          {byline}
        </Text>
        {time && (
          <Text variant="label" centred style={{ marginTop: space.s }}>
            {t('classics.atYourSpeed', { time })}
          </Text>
        )}
        <Text variant="small" tone="quiet" centred>
          {facts.join(' · ')}
        </Text>
        <View style={styles.actions}>
          <DownloadActions entry={entry} />
        </View>
      </View>
      <About entry={entry} />
      {index && <OtherEditions editions={index.editionsOf(entry).filter(({ id }) => id !== entry.id)} />}
      {index && <MoreByAuthor entry={entry} index={index} />}
      <Text variant="caption" tone="quiet" centred>
        {t('classics.credit')}
      </Text>
    </>
  );
}

export function ClassicScreen({ route }: ScreenProps<'Classic'>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { loaded, reachable } = useCatalog();
  const id = Number(route.params.id);
  const entry = loaded?.index.get(id) ?? lastResults.get().find((one) => one.id === id);
  const absence = loaded?.complete ? 'noMatch' : !loaded && !reachable ? 'offline' : null;
  return (
    <Screen title={t('shell.classics')}>
      {entry ? (
        <Preview entry={entry} index={loaded?.index} />
      ) : absence ? (
        <EmptyState
          glyph={SearchX}
          title={t(`classics.${absence}.title`)}
          message={t(`classics.${absence}.body`)}
        />
      ) : (
        <ActivityIndicator aria-label={t('classics.loading')} color={palette.accent} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { width: '100%', maxWidth: 340, gap: space.s, marginTop: space.m },
});
