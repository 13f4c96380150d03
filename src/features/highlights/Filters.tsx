import BookA from 'lucide-react-native/icons/book-a';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getHighlightedBooks, hasKeptWords } from '@/data/highlights/highlights';
import type { HighlightFilter } from '@/data/highlights/search';
import { LABEL_IDS } from '@/domain/labels';
import { useTranslation } from '@/i18n';
import { Chip, ChoiceSheet, Icon, SearchField, space, useContentStyle } from '@/ui';
import { ChipRow } from '@/ui/ChipRow';
import { useLive } from '../live';
import { Dot, useLabelName } from './labels';

interface FiltersProps {
  filter: HighlightFilter;
  onChange(changes: Partial<HighlightFilter>): void;
}

function BookChoice({ filter, onChange, onClose }: FiltersProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const books = useLive(getHighlightedBooks) ?? [];
  const options = [
    { value: null, label: t('highlights.allBooks') },
    ...books.map(({ id, title }) => ({ value: id, label: title })),
  ];
  return (
    <ChoiceSheet<string | null>
      title={t('library.detail.title')}
      options={options}
      value={filter.bookId ?? null}
      onChange={(bookId) => onChange({ bookId })}
      onClose={onClose}
    />
  );
}

export function Filters({ filter, bookTitle, onChange }: FiltersProps & { bookTitle?: string }): ReactNode {
  const { t } = useTranslation();
  const nameOf = useLabelName();
  const anyKeptWords = useLive(hasKeptWords);
  const [choosing, setChoosing] = useState(false);
  return (
    <View style={[useContentStyle(), styles.filters]}>
      <SearchField
        label={t('highlights.search')}
        value={filter.words ?? ''}
        onChangeText={(words) => onChange({ words })}
      />
      <ChipRow>
        <Chip
          label={bookTitle ?? t('highlights.allBooks')}
          leading={<Icon glyph={ChevronDown} size={16} />}
          onPress={() => setChoosing(true)}
        />
        {(anyKeptWords || filter.keptWords) && (
          <Chip
            label={t('highlights.keptWords')}
            leading={<Icon glyph={BookA} size={16} />}
            on={Boolean(filter.keptWords)}
            onPress={() => onChange({ keptWords: !filter.keptWords })}
          />
        )}
        {LABEL_IDS.map((id) => (
          <Chip
            key={id}
            label={nameOf(id)}
            leading={<Dot id={id} />}
            on={id === filter.labelId}
            onPress={() => onChange({ labelId: id === filter.labelId ? null : id })}
          />
        ))}
      </ChipRow>
      {choosing && <BookChoice filter={filter} onChange={onChange} onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.xs, paddingTop: space.s },
});
