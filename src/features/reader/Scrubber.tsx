import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore as useStateOf } from 'zustand';
import type { Book } from '@/data/library/books';
import { useTranslation } from '@/i18n';
import { Slider, space, Text } from '@/ui';
import { placeCaption } from './place-caption';
import type { Reading } from './reading';
import { useContents } from './use-contents';

export function Scrubber({ book, reading }: { book: Book; reading: Reading }): ReactNode {
  const { t } = useTranslation();
  const contents = useContents();
  const { place, direction, pageLabels } = useStateOf(reading.state);
  const [dragged, setDragged] = useState<number | null>(null);
  const page = dragged ?? place?.page ?? 1;
  const chapter =
    dragged === null
      ? place?.chapter?.title
      : contents?.findLast((entry) => entry.page !== null && entry.page <= page)?.title;
  const caption = placeCaption(pageLabels, page, chapter);
  return (
    <View style={{ paddingHorizontal: space.s }}>
      <Text
        variant="caption"
        tone={dragged === null ? 'quiet' : 'accent'}
        centred
        numberOfLines={1}
        aria-hidden
      >
        {caption}
      </Text>
      <Slider
        label={t('reader.position')}
        value={page}
        valueText={caption}
        min={1}
        max={book.totalPages}
        step={1}
        inverted={direction === 'rtl'}
        onChange={setDragged}
        onCommit={(to) => reading.jump({ page: to }).finally(() => setDragged(null))}
      />
    </View>
  );
}
