import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getHighlightedBooks, type HighlightFilter } from '@/data/highlights/highlights';
import { getBook } from '@/data/library/books';
import { LABEL_IDS } from '@/domain/labels';
import { useTranslation } from '@/i18n';
import { Chip, ChoiceSheet, Icon, SearchField, space, useContentStyle } from '@/ui';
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
      value={filter.bookId}
      onChange={(bookId) => onChange({ bookId })}
      onClose={onClose}
    />
  );
}

export function Filters({ filter, onChange }: FiltersProps): ReactNode {
  const { t } = useTranslation();
  const nameOf = useLabelName();
  const book = useLive(getBook, filter.bookId ?? '');
  const [choosing, setChoosing] = useState(false);
  return (
    <View style={[useContentStyle(), styles.filters]}>
      <SearchField
        label={t('highlights.search')}
        value={filter.words}
        onChangeText={(words) => onChange({ words })}
      />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        <Chip
          label={book?.title ?? t('highlights.allBooks')}
          leading={<Icon glyph={ChevronDown} size={16} />}
          onPress={() => setChoosing(true)}
        />
        {LABEL_IDS.map((id) => (
          <Chip
            key={id}
            label={nameOf(id)}
            leading={<Dot id={id} />}
            on={id === filter.labelId}
            onPress={() => onChange({ labelId: id === filter.labelId ? null : id })}
          />
        ))}
      </ScrollView>
      {choosing && <BookChoice filter={filter} onChange={onChange} onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.xs, paddingTop: space.s },
  chips: { gap: space.s - 2 },
});
