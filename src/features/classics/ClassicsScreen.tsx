import Languages from 'lucide-react-native/icons/languages';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { LENGTHS, ofLength, onShelf, SHELVES, type Filter, type Length } from '@/domain/catalog/shelves';
import { STARTER_CATALOG } from '@/domain/catalog/starter';
import { useTranslation } from '@/i18n';
import { Banner, EmptyState, Grid, Screen, SearchField, space, Text, usePalette } from '@/ui';
import type { ScreenProps } from '../feature';
import { useTiles } from './ClassicTile';
import { Filters } from './Filters';
import { Shelves } from './Shelves';
import { lastResults, useCatalog, useSearch, type Catalog } from './use-catalog';
import { usePageMs } from './use-reading-time';

/** Shown to a reader in whose language there are no classics. */
const FALLBACK_LANGUAGE = 'en';

function CatalogNotice({ catalog: { loaded, reachable, building } }: { catalog: Catalog }): ReactNode {
  const { t } = useTranslation();
  if (!reachable)
    return (
      <Banner glyph={WifiOff} title={t('classics.offline.title')} message={t('classics.offline.body')} />
    );
  return (
    loaded?.index.entries.length === STARTER_CATALOG.length && (
      <Banner
        glyph={Sparkles}
        title={t('classics.starter.title')}
        message={t(building ? 'classics.starter.building' : 'classics.starter.missing')}
      />
    )
  );
}

/** Browse, and with a shelf among its parameters, all of that shelf. */
export function ClassicsScreen({ route: { params } }: ScreenProps<'Classics'>): ReactNode {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const catalog = useCatalog();
  const { loaded, reachable } = catalog;
  const shelf = SHELVES.find((one) => one === params?.shelf);
  const [query, setQuery] = useState(params?.query ?? '');
  const [language, setLanguage] = useState(params?.language ?? null);
  const [length, setLength] = useState<Length | null>(null);
  const pageMs = usePageMs();
  const filters: Filter[] = [
    ...(shelf ? [onShelf(shelf, pageMs)] : []),
    ...(length ? [ofLength(length, pageMs)] : []),
  ];
  const { entries, more } = useSearch(loaded, {
    query,
    language,
    filter: (entry) => filters.every((filter) => filter(entry)),
    filterKey: filters.length > 0 && [shelf, length, pageMs],
  });
  const tile = useTiles(loaded?.index, 'classic', language);

  const isSearching = query.trim() !== '';
  const isFront = !shelf && !length && !isSearching;
  const lacksOwnLanguage = loaded !== undefined && !loaded.index.byLanguage.has(i18n.language);
  const isStranded = !loaded && !reachable;
  const shown = entries ?? (isStranded && isFront ? lastResults.get() : []);
  const heading = isSearching ? 'results' : isStranded ? 'lastSeen' : 'popular';
  const absence = isStranded ? 'noCatalog' : loaded?.complete && entries ? 'noMatch' : null;

  return (
    <Screen title={t(shelf ? `classics.shelves.${shelf}` : 'shell.classics')} width="page" scrolls={false}>
      <Grid
        items={shown}
        keyOf={({ id }) => String(id)}
        render={tile}
        onEndReached={more}
        header={
          <View style={styles.header}>
            <SearchField label={t('classics.search')} value={query} onChangeText={setQuery} />
            <Filters
              index={loaded?.index}
              language={language}
              length={length}
              onLanguage={setLanguage}
              onLength={shelf && shelf in LENGTHS ? undefined : setLength}
            />
            <CatalogNotice catalog={catalog} />
            {isFront && lacksOwnLanguage && !language && (
              <Banner
                glyph={Languages}
                title={t('classics.noneInLanguage.title')}
                message={t('classics.noneInLanguage.body')}
              />
            )}
            {isFront && loaded && (
              <Shelves
                loaded={loaded}
                language={language ?? (lacksOwnLanguage ? FALLBACK_LANGUAGE : i18n.language)}
              />
            )}
            {shown.length > 0 && (
              <Text variant="heading" level={2} style={styles.heading}>
                {t(`classics.${heading}`)}
              </Text>
            )}
          </View>
        }
        empty={
          absence ? (
            <EmptyState
              glyph={SearchX}
              title={t(`classics.${absence}.title`)}
              message={t(`classics.${absence}.body`)}
            />
          ) : (
            <ActivityIndicator
              aria-label={t('classics.loading')}
              color={palette.accent}
              style={styles.note}
            />
          )
        }
        // A browser would keep a footer in view as pages arrive above it, and so load one after another.
        footer={
          more ? null : (
            <Text variant="caption" tone="quiet" centred style={styles.note}>
              {t('classics.credit')}
            </Text>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.s, marginBottom: -space.s },
  heading: { marginTop: space.s },
  note: { paddingTop: space.xxl },
});
