import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Book } from '@/data/library/books';
import { surnameFirst } from '@/domain/book-names';
import { useTranslation } from '@/i18n';
import { Button, Section, space, Text } from '@/ui';
import { useSeriesWords } from './book-words';

/** A longer description is cut until it is asked for. */
const SHORT_CHARS = 320;
const SHORT_LINES = 6;

export function BookAbout({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const cut = !expanded && book.description.length > SHORT_CHARS;
  const facts = [
    [t('library.fields.series'), useSeriesWords(book)],
    [t('library.detail.subjects'), book.subjects.join(' · ')],
    [
      t('library.detail.sortedUnder'),
      [book.authorSort || surnameFirst(book.author), book.titleSort].filter(Boolean).join(' · '),
    ],
  ].filter(([, value]) => value);
  if (facts.length === 0 && !book.description) return null;

  return (
    <Section padded title={t('library.detail.about')}>
      {book.description !== '' && (
        <View>
          <Text variant="quote" selectable numberOfLines={cut ? SHORT_LINES : undefined}>
            {book.description}
          </Text>
          {cut && (
            <Button
              kind="plain"
              label={t('common.more')}
              onPress={() => setExpanded(true)}
              style={styles.more}
            />
          )}
        </View>
      )}
      {facts.map(([name, value]) => (
        <View key={name}>
          <Text variant="caption" tone="quiet">
            {name}
          </Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  more: { alignSelf: 'flex-start', marginLeft: -space.m, marginBottom: -space.s },
});
