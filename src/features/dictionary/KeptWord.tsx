import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sentenceOf, termOf, type Quote } from '@/domain/dictionary/selection';
import { space, Text } from '@/ui';

/** A kept word with its meaning, and the sentence in which it stood. */
export function KeptWord({ quote, meaning }: { quote: Quote; meaning: string }): ReactNode {
  const { before, text, after } = sentenceOf(quote);
  return (
    <View style={{ gap: space.xs }}>
      <Text variant="heading">{termOf(text) || text}</Text>
      <Text>{meaning}</Text>
      {before || after ? (
        <Text variant="aside" tone="quiet">
          {before + text + after}
        </Text>
      ) : null}
    </View>
  );
}
