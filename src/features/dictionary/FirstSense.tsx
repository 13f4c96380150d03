import type { ReactNode } from 'react';
import { termOf } from '@/domain/dictionary/selection';
import { makeStyles, space, TARGET, Text, Touchable } from '@/ui';
import { firstArticle, useDefinition } from './use-definition';

interface FirstSenseProps {
  /** The selection. */
  text: string;
  bookId: string;
  onPress(): void;
}

/** The commonest meaning of a single word, for the selection's menu. Nothing for other selections. */
export function FirstSense({ text, bookId, onPress }: FirstSenseProps): ReactNode {
  const styles = useStyles();
  const term = termOf(text);
  const article = firstArticle(useDefinition(term.includes(' ') ? '' : term, bookId));
  return (
    article && (
      <Touchable testID="first-sense" feedback="fade" onPress={onPress} style={styles.sense}>
        <Text variant="small" numberOfLines={2}>
          <Text variant="label">{`${article.headword}  `}</Text>
          {article.senses[0]?.meaning.replace(/\n/g, ' ')}
        </Text>
      </Touchable>
    )
  );
}

const useStyles = makeStyles((palette) => ({
  sense: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    paddingTop: space.xs,
    paddingBottom: space.s,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
}));
