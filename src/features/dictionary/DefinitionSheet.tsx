import ExternalLink from 'lucide-react-native/icons/external-link';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';
import type { Passage } from '@protocol';
import type { Sense } from '@/domain/dictionary/article';
import { termOf } from '@/domain/dictionary/selection';
import { languageName } from '@/domain/languages';
import { useTranslation } from '@/i18n';
import { newId } from '@/platform/ids';
import { say } from '@/platform/speech';
import { Button, IconButton, Sheet, space, Text, toast, usePalette } from '@/ui';
import { useFocusRunning } from '../focus';
import { useSave } from '../live';
import { AddDictionary } from './AddDictionary';
import { ArticleView } from './ArticleView';
import { keepWord } from './keep-word';
import { firstArticle, useDefinition, type Definition } from './use-definition';

interface DefinitionSheetProps {
  bookId: string;
  /** Only words that have a place in the book can be kept. */
  passage: Passage | { text: string };
  onClose(): void;
  /** Called in place of `onClose` once the word is saved. */
  onKept?(): void;
}

function Answers({
  definition: { language, answers },
  ...choice
}: {
  definition: Definition;
  chosen?: Sense;
  onChoose?(sense: Sense): void;
}): ReactNode {
  const { t } = useTranslation();
  if (answers.length === 0)
    return (
      <>
        <Text tone="quiet">{t('dictionary.none', { language: languageName(language ?? '') })}</Text>
        <AddDictionary kind="secondary" />
      </>
    );
  if (answers.every(({ articles }) => articles?.length === 0))
    return <Text tone="quiet">{t('dictionary.notFound')}</Text>;
  return answers.map(({ name, articles }, index) =>
    articles ? (
      articles.length > 0 && (
        <View key={index} style={styles.answer} {...(choice.onChoose && { role: 'radiogroup' })}>
          {articles.map((article) => (
            <ArticleView key={article.headword + article.kind} article={article} {...choice} />
          ))}
          <Text variant="caption" tone="quiet">
            {name ?? t('dictionary.credit')}
          </Text>
        </View>
      )
    ) : (
      <Text key={index} tone="danger" role="alert">
        {name ? t('dictionary.unreadable', { name }) : t('dictionary.notFetched')}
      </Text>
    ),
  );
}

export function DefinitionSheet({
  bookId,
  passage,
  onClose,
  onKept = onClose,
}: DefinitionSheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const save = useSave();
  const isFocusing = useFocusRunning();
  const term = termOf(passage.text);
  const definition = useDefinition(term, bookId);
  const [picked, setPicked] = useState<Sense>();
  const [isMute, setMute] = useState(false);
  const chosen = picked ?? firstArticle(definition)?.senses[0];
  const place = 'locator' in passage ? passage : undefined;
  const language = definition?.language ?? 'en';

  async function keep(): Promise<void> {
    if (!place || !chosen) return;
    if (!(await save((writer) => keepWord(writer, newId(), bookId, place, chosen.meaning, Date.now()))))
      return;
    toast(t('dictionary.kept', { word: term }));
    onKept();
  }

  return (
    <Sheet
      testID="definition"
      title={term}
      seeThrough
      onClose={onClose}
      footer={
        <View style={styles.actions}>
          <IconButton
            glyph={Volume2}
            label={t('dictionary.say')}
            onPress={() => void say(term, { language, rate: 1 }).catch(() => setMute(true))}
          />
          {definition && !isFocusing && (
            <Button
              kind="plain"
              role="link"
              glyph={ExternalLink}
              label={t('dictionary.wiktionary')}
              onPress={() =>
                void Linking.openURL(
                  `https://${language}.wiktionary.org/w/index.php?search=${encodeURIComponent(term)}`,
                )
              }
            />
          )}
          {place && chosen && (
            <Button kind="primary" label={t('dictionary.keep')} onPress={keep} style={styles.keep} />
          )}
          {isMute && (
            <Text variant="small" tone="danger" role="alert" style={styles.line}>
              {t('dictionary.noVoice')}
            </Text>
          )}
        </View>
      }
    >
      {definition ? (
        <Answers definition={definition} {...(place && { chosen, onChoose: setPicked })} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={palette.accent} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  answer: { gap: space.m },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginLeft: -space.s,
    marginBottom: -space.s,
  },
  keep: { marginLeft: 'auto' },
  line: { width: '100%', padding: space.s },
});
