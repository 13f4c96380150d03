import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookCover, type Covered } from './BookCover';
import { Text, type TextProps } from './Text';
import { space } from './tokens';

interface BookHeadingProps {
  book: Covered & { titleDirection?: TextProps['direction']; authorDirection?: TextProps['direction'] };
  coverWidth?: number;
  /** Its main actions. */
  children?: ReactNode;
}

/** A book's cover, title and author at the top of a screen about it. */
export function BookHeading({ book, coverWidth = 150, children }: BookHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <BookCover alone book={book} width={coverWidth} />
      <Text variant="title" level={2} centred direction={book.titleDirection} style={styles.title}>
        {book.title}
      </Text>
      <Text tone="quiet" centred direction={book.authorDirection}>
        {book.author}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: space.xs },
  title: { marginTop: space.l },
  actions: { width: '100%', maxWidth: 340, gap: space.s, marginTop: space.m },
});
