import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { coverPath } from '@/domain/book-files';
import { fold } from '@/domain/fold';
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
/** So many of a title's first letters choose its cloth. */
const CLOTH_LETTERS = 12;
const FOIL = '#f6ead0';

export interface Covered {
  title: string;
  author: string;
  /** A book of the library has these two if it has a picture. */
  coverId?: string | null;
  coverColor?: string | null;
}

/** The catalogue and a file often differ in a title's case, marks and subtitle, and should still agree on its cloth. */
function clothOf(title: string): string {
  const letters = [...fold(mainPart(title)).replace(/[\s!-@[-`{-~\u2010-\u2027]/g, '')].slice(
    0,
    CLOTH_LETTERS,
  );
  const sum = letters.reduce((total, letter) => (31 * total + (letter.codePointAt(0) ?? 0)) % 9973, 0);
  return CLOTHS[sum % CLOTHS.length] ?? CLOTHS[0];
}

export const mainPart = (title: string): string => title.split(/[:;]\s| \/ /)[0] || title;

/** The cover's dominant colour, or the cloth that stands in for it. */
export const coverColorOf = ({ title, coverColor }: Covered): string => coverColor ?? clothOf(title);

/** The height of each picture over its width, once it has been seen. */
const knownRatios = new Map<string, number>();

function useRatio(url: string | null, coverId: string): number | undefined {
  const [, setRatio] = useState<number>();
  useEffect(() => {
    if (!url || knownRatios.has(coverId)) return;
    Image.getSize(
      url,
      (width, height) => setRatio(knownRatios.set(coverId, height / width || COVER_RATIO).get(coverId)),
      // A picture that can't be read leaves its colour in its place.
      () => {},
    );
  }, [url, coverId]);
  return knownRatios.get(coverId);
}

/**
 * Decoration only: whatever holds it names the book. A picture keeps its shape. Unless it stands `alone`, it takes the
 * room of a cover of the usual shape and stands at the foot of that, so that a row is even.
 */
export function BookCover({
  book,
  width,
  alone,
}: {
  book: Covered;
  width: number;
  alone?: boolean;
}): ReactNode {
  const styles = stylesAt(width);
  const url = useFileUrl(book.coverId ? coverPath(book.coverId) : null);
  const ratio = useRatio(url, book.coverId ?? '');
  const shape = ratio && {
    width: width * Math.min(1, COVER_RATIO / ratio),
    height: width * Math.min(COVER_RATIO, ratio),
  };
  return (
    <View aria-hidden style={!alone && styles.room}>
      <View style={[styles.cover, shape || null, { backgroundColor: coverColorOf(book) }]}>
        {url && ratio && <Image source={{ uri: url }} alt="" style={StyleSheet.absoluteFill} />}
        {!book.coverId && <Lettering title={mainPart(book.title)} author={book.author} width={width} />}
        <View style={styles.hinge} />
      </View>
    </View>
  );
}

/** Its letters are wider than Latin ones. */
const GEORGIAN = /[\u10d0-\u10ff]/;

const lettered = (fontSize: number) => ({ fontSize, lineHeight: fontSize * 1.25 });

function Lettering({ title, author, width }: Covered & { width: number }): ReactNode {
  const styles = stylesAt(width);
  const longestWord = Math.max(...title.split(/\s+/).map((word) => word.length));
  const letterWidth = GEORGIAN.test(title) ? 1 : 0.85;
  const titleSize = width / Math.min(16, Math.max(title.length > 36 ? 10 : 8, longestWord * letterWidth));
  return (
    <View style={styles.frame}>
      <Text
        variant="heading"
        centred
        allowFontScaling={false}
        numberOfLines={5}
        style={[styles.foil, lettered(titleSize)]}
      >
        {title}
      </Text>
      <View style={styles.rule} />
      <Text
        variant="aside"
        centred
        allowFontScaling={false}
        numberOfLines={2}
        style={[styles.foil, styles.author]}
      >
        {author}
      </Text>
    </View>
  );
}

const stylesAt = stylesBy((width: number) => ({
  room: { width, height: width * COVER_RATIO, alignItems: 'center', justifyContent: 'flex-end' },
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
