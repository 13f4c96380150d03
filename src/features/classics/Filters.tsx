import Clock from 'lucide-react-native/icons/clock';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CatalogIndex } from '@/domain/catalog/search';
import { LENGTHS, type Length } from '@/domain/catalog/shelves';
import { languageName } from '@/domain/languages';
import { useFormat, useTranslation } from '@/i18n';
import { Card, CheckRow, Chip, ChoiceSheet, Icon, Sheet, space } from '@/ui';

interface FiltersProps {
  index: CatalogIndex | undefined;
  language: string | null;
  length: Length | null;
  onLanguage(language: string | null): void;
  /** Left out on a shelf that is itself a length. */
  onLength?(length: Length | null): void;
}

export function Filters({ index, language, length, onLanguage, onLength }: FiltersProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [choosing, setChoosing] = useState<'language' | 'length' | null>(null);
  const languageLabel = (code: string | null) => (code ? languageName(code) : t('classics.allLanguages'));
  const lengthLabel = (value: Length | null) => t(`classics.lengths.${value ?? 'any'}`);
  return (
    <View style={styles.chips}>
      <Chip
        label={languageLabel(language)}
        leading={<Icon glyph={Languages} size={16} />}
        disabled={!index}
        onPress={() => setChoosing('language')}
      />
      {onLength && (
        <Chip
          label={lengthLabel(length)}
          leading={<Icon glyph={Clock} size={16} />}
          disabled={!index}
          onPress={() => setChoosing('length')}
        />
      )}
      {choosing === 'language' && index && (
        <ChoiceSheet
          title={t('classics.language')}
          value={language}
          onChange={onLanguage}
          onClose={() => setChoosing(null)}
          options={[
            { value: null, label: languageLabel(null) },
            ...[...index.byLanguage]
              .sort((a, b) => b[1].length - a[1].length)
              .map(([value, books]) => ({
                value,
                label: languageLabel(value),
                detail: format.number(books.length),
              })),
          ]}
        />
      )}
      {choosing === 'length' && onLength && (
        <Sheet title={t('classics.length')} onClose={() => setChoosing(null)}>
          <Card role="radiogroup" aria-label={t('classics.length')}>
            {[null, ...(Object.keys(LENGTHS) as Length[])].map((value) => (
              <CheckRow
                key={value}
                role="radio"
                label={lengthLabel(value)}
                on={value === length}
                onChange={() => {
                  onLength(value);
                  setChoosing(null);
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s } });
