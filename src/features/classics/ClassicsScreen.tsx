import Languages from 'lucide-react-native/icons/languages';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getClassicsOwned } from '@/data/library/lists';
import { STARTER_CATALOG } from '@/domain/catalog/starter';
import { useFormat, useTranslation } from '@/i18n';
import {
  Banner,
  Chip,
  ChoiceSheet,
  EmptyState,
  Grid,
  Icon,
  Screen,
  SearchField,
  space,
  Text,
  usePalette,
} from '@/ui';
import { useLive } from '../live';
import { ClassicTile } from './ClassicTile';
import { languageName } from './language-name';
import { lastResults, useCatalog, useSearch } from './use-catalog';

export function ClassicsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const { index, reachable, building } = useCatalog();
  const [query, setQuery] = useState('');
  const [language, setLanguage] = useState<string | null>(null);
  const [choosing, setChoosing] = useState(false);
  const { entries, more } = useSearch(index, query, language);
  const owned = useLive(getClassicsOwned);
  const shown = entries ?? (reachable ? [] : lastResults.get());
  const isStarter = index?.entries.length === STARTER_CATALOG.length;

  return (
    <Screen title={t('shell.classics')} width="page" scrolls={false}>
      <Grid
        items={shown}
        keyOf={({ id }) => String(id)}
        render={(entry, width) => (
          <ClassicTile entry={entry} width={width} owned={Boolean(owned?.[entry.id])} />
        )}
        onEndReached={more}
        header={
          <View style={styles.header}>
            <SearchField label={t('classics.search')} value={query} onChangeText={setQuery} />
            {!reachable && (
              <Banner
                glyph={WifiOff}
                title={t('classics.offline.title')}
                message={t('classics.offline.body')}
              />
            )}
            {reachable && isStarter && (
              <Banner
                glyph={Sparkles}
                title={t('classics.starter.title')}
                message={t(building ? 'classics.starter.building' : 'classics.starter.missing')}
              />
            )}
            <View style={styles.heading}>
              <Text variant="heading" level={2}>
                {t(query.trim() ? 'classics.results' : 'classics.popular')}
              </Text>
              <Chip
                label={language ? languageName(language) : t('classics.allLanguages')}
                leading={<Icon glyph={Languages} size={16} />}
                disabled={!index}
                onPress={() => setChoosing(true)}
              />
            </View>
          </View>
        }
        empty={
          entries ? (
            <EmptyState
              glyph={SearchX}
              title={t('classics.noMatch.title')}
              message={t('classics.noMatch.body')}
            />
          ) : reachable ? (
            <ActivityIndicator
              aria-label={t('classics.loading')}
              color={palette.accent}
              style={styles.note}
            />
          ) : null
        }
        footer={
          <Text variant="caption" tone="quiet" centred style={styles.note}>
            {t('classics.credit')}
          </Text>
        }
      />
      {choosing && index && (
        <ChoiceSheet
          title={t('classics.language')}
          value={language}
          onChange={setLanguage}
          onClose={() => setChoosing(false)}
          options={[
            { value: null, label: t('classics.allLanguages') },
            ...[...index.languageCounts]
              .sort((a, b) => b[1] - a[1])
              .map(([value, count]) => ({ value, label: languageName(value), detail: format.number(count) })),
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.m, marginBottom: -space.s },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  note: { paddingTop: space.xxl },
});
