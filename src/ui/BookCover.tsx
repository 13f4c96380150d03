import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { coverPath } from '@/domain/book-files';
import { Box } from './plain';
import { Text } from './Text';
import { stylesBy } from './theme';
import { radius, shadow } from './tokens';
import { useFileUrl } from './use-file-url';

/** A cover's height is its width times this. */
const COVER_RATIO = 1.5;

/** Bookcloth colours for books without a cover. */
const CLOTHS = [
  '#7a2e22',
  '#24493f',
  '#27405e',
  '#5a3552',
  '#75501c',
  '#3d4a27',
  '#1f4d57',
  '#4a3b30',
] as const;
const FOIL = '#f6ead0';

export interface Covered {
  title: string;
  author: string;
  /** A book of the library has these two if it has a picture. */
  coverId?: string | null;
  coverColor?: string | null;
}

/** The cover's dominant colour, or the cloth that stands in for it. */
export function coverColorOf({ title, coverColor }: Covered): string {
  const sum = [...title].reduce((total, letter) => (31 * total + (letter.codePointAt(0) ?? 0)) % 9973, 0);
  return coverColor ?? CLOTHS[sum % CLOTHS.length] ?? CLOTHS[0];
}

/** Decoration only: whatever holds it names the book. */
export function BookCover({ book, width }: { book: Covered; width: number }): ReactNode {
  const styles = stylesAt(width);
  return (
    <Box aria-hidden style={[styles.cover, { backgroundColor: coverColorOf(book) }]}>
      {book.coverId ? <Picture coverId={book.coverId} /> : <Lettering book={book} width={width} />}
      <Box style={styles.hinge} />
    </Box>
  );
}

function Picture({ coverId }: { coverId: string }): ReactNode {
  const url = useFileUrl(coverPath(coverId));
  return url && <Image source={{ uri: url }} alt="" resizeMode="cover" style={StyleSheet.absoluteFill} />;
}

const lettered = (fontSize: number) => ({ fontSize, lineHeight: fontSize * 1.25 });

function Lettering({ book, width }: { book: Covered; width: number }): ReactNode {
  const styles = stylesAt(width);
  const longestWord = Math.max(...book.title.split(/\s+/).map((word) => word.length));
  const titleSize = width / Math.min(13, Math.max(book.title.length > 36 ? 10 : 8, longestWord * 0.85));
  return (
    <Box style={styles.frame}>
      <Text
        variant="heading"
        centred
        allowFontScaling={false}
        numberOfLines={5}
        style={[styles.foil, lettered(titleSize)]}
      >
        {book.title}
      </Text>
      <Box style={styles.rule} />
      <Text
        variant="aside"
        centred
        allowFontScaling={false}
        numberOfLines={2}
        style={[styles.foil, styles.author]}
      >
        {book.author}
      </Text>
    </Box>
  );
}

const stylesAt = stylesBy((width: number) => ({
  cover: {
    width,
    height: width * COVER_RATIO,
    borderRadius: radius.cover,
    overflow: 'hidden',
    boxShadow: shadow.cover,
  },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: width * 0.07,
    marginLeft: width * 0.09,
    padding: width * 0.04,
    gap: width * 0.07,
    borderWidth: 1,
    borderColor: `${FOIL}55`,
  },
  foil: { color: FOIL, maxWidth: '100%' },
  author: lettered(width / 12.5),
  rule: { width: width * 0.16, height: 1, backgroundColor: `${FOIL}99` },
  hinge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: width * 0.03,
    width: 2,
    borderLeftWidth: 1,
    borderLeftColor: 'rgba(0, 0, 0, 0.18)',
    backgroundColor: 'rgba(255, 255, 255, 0.14)',
  },
}));
