import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Article, Sense } from '@/domain/dictionary/article';
import { isKind } from '@/domain/dictionary/english';
import { useTranslation } from '@/i18n';
import { Button, makeStyles, radius, space, TARGET, Text, Touchable } from '@/ui';

const SHOWN_AT_FIRST = 3;

interface ArticleViewProps {
  article: Article;
  /** The sense that "Keep" saves. Both are left out where there is no choice to make. */
  chosen?: Sense;
  onChoose?(sense: Sense): void;
}

export function ArticleView({
  article: { headword, kind, senses },
  chosen,
  onChoose,
}: ArticleViewProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(senses.length <= SHOWN_AT_FIRST + 1);
  return (
    <View>
      <Text variant="strong" level={3}>
        {`${headword}  `}
        <Text variant="aside" tone="quiet">
          {isKind(kind) ? t(`dictionary.kinds.${kind}`) : kind}
        </Text>
      </Text>
      {senses.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map((sense, index) => {
        const content = (
          <>
            <Text tone={sense === chosen ? 'accent' : 'quiet'} style={styles.number}>
              {index + 1}
            </Text>
            <View style={styles.words}>
              <Text>{sense.meaning}</Text>
              {sense.example && (
                <Text variant="aside" tone="quiet">
                  {sense.example}
                </Text>
              )}
            </View>
          </>
        );
        return onChoose ? (
          <Touchable
            key={index}
            role="radio"
            aria-checked={sense === chosen}
            onPress={() => onChoose(sense)}
            style={[styles.sense, sense === chosen && styles.chosen]}
          >
            {content}
          </Touchable>
        ) : (
          <View key={index} style={styles.sense}>
            {content}
          </View>
        );
      })}
      {!showsAll && (
        <Button
          kind="plain"
          label={t('dictionary.allSenses')}
          onPress={() => setShowsAll(true)}
          style={styles.more}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  sense: {
    minHeight: TARGET,
    flexDirection: 'row',
    gap: space.s,
    marginTop: space.xs,
    marginHorizontal: -space.s,
    padding: space.s,
    paddingVertical: space.s + 2,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: palette.accentWash },
  number: { minWidth: space.l },
  words: { flex: 1, gap: 2 },
  more: { alignSelf: 'flex-start', marginLeft: space.m },
}));
